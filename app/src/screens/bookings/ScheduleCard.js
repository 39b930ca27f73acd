import { isWalk } from '@maplehound/rules/bookingStates';
import { formatTime, formatTimeRange, formatWeekday } from '@maplehound/rules/format';
import { Card } from '../../components/Card';
import { ValueRow } from '../../components/ValueRow';
import { appendZoneLabel } from '../../utils/localTime';

const formatDateTime = (stamp) => `${formatWeekday(stamp)}, ${formatTime(stamp)}`;

export function ScheduleCard({ booking }) {
  const { start, end, city, durationMinutes } = booking;
  const title = appendZoneLabel('When', start, city);
  if (isWalk(booking)) {
    return (
      <Card title={title}>
        <ValueRow label="Day" value={formatWeekday(start)} />
        <ValueRow label="Start window" value={formatTimeRange(start, end)} />
        <ValueRow label="Length" value={`${durationMinutes} minutes`} />
      </Card>
    );
  }
  return (
    <Card title={title}>
      <ValueRow label="Drop-off" value={formatDateTime(start)} />
      <ValueRow label="Pick-up" value={formatDateTime(end)} />
    </Card>
  );
}
