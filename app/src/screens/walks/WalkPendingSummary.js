import { dogNames } from '@maplehound/rules/format';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { EmergencyButton } from '../support/EmergencyButton';
import { WalkStats } from './WalkStats';
import { WalkSyncNotice } from './WalkSyncNotice';

/** The walker's view of a walk that has ended on this device, before the server has its 'end' event. */
export const WalkPendingSummary = ({ walk, booking }) => (
  <Screen
    title={`${dogNames(booking.dogs)}’s walk`}
    actions={<EmergencyButton bookingId={booking.id} />}
    strip={<WalkSyncNotice flush />}
  >
    <Card>
      <EmptyState
        icon="flag-checkered"
        title="Walk finished"
        text="It’s saved on this phone. Open Maplehound when you have signal, and the owner will get it all."
      />
      {walk && <WalkStats walk={walk} durationMinutes={booking.durationMinutes} />}
    </Card>
  </Screen>
);
