import { isActive } from '@maplehound/rules/bookingStates';
import { hasData } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useBooking } from '../../hooks/bookings';
import { useTrackedWalk, useWalkOutbox } from '../../hooks/walks';
import { isWalkOpen } from '../../tracking/tracker';
import { LiveWalk } from './LiveWalk';
import { WalkBriefing } from './WalkBriefing';
import { WalkPendingSummary } from './WalkPendingSummary';
import { WalkRunner } from './WalkRunner';

/** Selects the view of a walk. The device's own tracking state takes precedence, because it works offline. */
export function WalkScreen({ route }) {
  const { id } = route.params;
  const bookingQuery = useBooking(id);
  const trackedWalk = useTrackedWalk();
  const localWalk = trackedWalk?.bookingId === id ? trackedWalk : null;
  // The tracker keeps only its latest walk, so an earlier walk that ended offline is found in the outbox.
  const isEndQueued = useWalkOutbox().items.some(
    ({ payload }) => payload.bookingId === id && payload.kind === 'end',
  );

  if (isWalkOpen(localWalk)) return <WalkRunner walk={localWalk} bookingQuery={bookingQuery} />;
  if (!hasData(bookingQuery)) return <Screen title="Walk" query={bookingQuery} />;

  const booking = bookingQuery.data;
  if (booking.side === 'owner' || !isActive(booking)) return <LiveWalk booking={booking} />;
  return localWalk || isEndQueued ? (
    <WalkPendingSummary walk={localWalk} booking={booking} />
  ) : (
    <WalkBriefing booking={booking} />
  );
}
