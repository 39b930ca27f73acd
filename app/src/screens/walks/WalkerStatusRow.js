import { dogNames, formatAge, formatMoment } from '@maplehound/rules/format';
import { firstName } from '@maplehound/rules/names';
import { MINUTE, SECOND, stampAt } from '@maplehound/rules/time';
import { IconText } from '../../components/IconText';
import { useNow } from '../../hooks/device';
import { tones } from '../../styles/theme';
import { appendZoneLabel } from '../../utils/localTime';
import { CounterpartyRow } from '../bookings/CounterpartyRow';

const STALE_AFTER_MS = 2 * MINUTE;

function SignalAge({ walk }) {
  const now = useNow(5 * SECOND);
  const lastPoint = walk.points.at(-1);
  const ageMs = now - (lastPoint?.at ?? walk.lastSignalAt);
  if (ageMs < STALE_AFTER_MS)
    return (
      <IconText icon="circle-medium" iconColour={tones.good.foreground}>
        Live · updated {formatAge(ageMs)}
      </IconText>
    );
  return (
    <IconText icon="signal-off" iconColour={tones.warning.foreground}>
      Last {lastPoint ? 'position' : 'update'} {formatAge(ageMs)}
    </IconText>
  );
}

export function WalkerStatusRow({ booking, walk, isLive }) {
  const walkerName = booking.side === 'owner' ? firstName(booking.other.name) : 'You';
  const dogs = dogNames(booking.dogs);
  if (isLive)
    return (
      <CounterpartyRow
        booking={booking}
        title={`${walkerName} is walking ${dogs}`}
        subtitle={<SignalAge walk={walk} />}
      />
    );

  const start = stampAt(walk.startedAt, walk.utcOffsetMinutes);
  return (
    <CounterpartyRow
      booking={booking}
      title={`${walkerName} walked ${dogs}`}
      subtitle={
        <IconText icon="calendar">{appendZoneLabel(formatMoment(start), start, booking.city)}</IconText>
      }
    />
  );
}
