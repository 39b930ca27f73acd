import { EARLY_START } from '@maplehound/rules/deadlines';
import { dogNames, formatMoment } from '@maplehound/rules/format';
import { SECOND, offsetOf, stampAt } from '@maplehound/rules/time';
import { Button } from '../../components/Button';
import { IconText } from '../../components/IconText';
import { Screen } from '../../components/Screen';
import { Strip } from '../../components/Strip';
import { useShowToast } from '../../context/ToastHost';
import { useRuntime } from '../../context/runtime';
import { useMe } from '../../hooks/account';
import { useNow } from '../../hooks/device';
import { useTrackedWalk, useWalk } from '../../hooks/walks';
import { isWalkOpen } from '../../tracking/tracker';
import { AccessCard } from '../bookings/AccessCard';
import { DogsCard } from '../bookings/DogsCard';
import { ScheduleCard } from '../bookings/ScheduleCard';
import { EmergencyButton } from '../support/EmergencyButton';

/** Returns the reason why the walk cannot start yet, or null. */
function getStartBlocker(booking, trackedWalk, now) {
  if (isWalkOpen(trackedWalk)) return 'End your current walk before you start another.';
  const earliestStart = Date.parse(booking.start) - EARLY_START;
  return now < earliestStart
    ? `You can start this walk from ${formatMoment(stampAt(earliestStart, offsetOf(booking.start)))}`
    : null;
}

function StartControls({ booking }) {
  const { tracker } = useRuntime();
  const me = useMe();
  const showToast = useShowToast();
  const showStartError = () =>
    showToast('We couldn’t start the walk on this device. Free up some space, then try again.');
  const blocker = getStartBlocker(booking, useTrackedWalk(), useNow(5 * SECOND));
  const wasStartedElsewhere = booking.status === 'in_progress';
  const { data: record } = useWalk(booking.id, { enabled: wasStartedElsewhere });

  return (
    <>
      {blocker ? (
        <Strip icon="clock-outline">{blocker}</Strip>
      ) : (
        <IconText large icon="battery-70">
          We’ll ask for your location. Tracking uses battery until you end the walk.
        </IconText>
      )}
      {wasStartedElsewhere ? (
        <Button
          icon="play"
          label="Continue on this device"
          disabled={Boolean(blocker) || !record?.startedAt}
          onPress={() => tracker.continueWalk(me.id, record).catch(showStartError)}
        />
      ) : (
        <Button
          icon="play"
          label="Start walk"
          disabled={Boolean(blocker)}
          onPress={() => tracker.startWalk(me.id, booking.id).catch(showStartError)}
        />
      )}
    </>
  );
}

/** The walker's view before this device starts tracking. */
export const WalkBriefing = ({ booking }) => (
  <Screen
    title={`Walk ${dogNames(booking.dogs)}`}
    actions={<EmergencyButton bookingId={booking.id} />}
    footer={<StartControls booking={booking} />}
  >
    <AccessCard booking={booking} />
    <DogsCard booking={booking} />
    <ScheduleCard booking={booking} />
  </Screen>
);
