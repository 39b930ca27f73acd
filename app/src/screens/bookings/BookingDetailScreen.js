import { isWalk } from '@maplehound/rules/bookingStates';
import { SERVICES } from '@maplehound/rules/words';
import { hasData } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useBooking } from '../../hooks/bookings';
import { EmergencyButton } from '../support/EmergencyButton';
import { AccessCard } from './AccessCard';
import { CancelButton } from './CancelButton';
import { DogsCard } from './DogsCard';
import { HistoryCard } from './HistoryCard';
import { InsuranceCard } from './InsuranceCard';
import { PaymentCard } from './PaymentCard';
import { RequestActions } from './RequestActions';
import { ScheduleCard } from './ScheduleCard';
import { StatusCard } from './StatusCard';
import { WalkActions, hasWalkActions } from './WalkActions';

function renderFooter(booking) {
  if (isWalk(booking)) return hasWalkActions(booking) && <WalkActions booking={booking} />;
  const awaitsAnswer = booking.side === 'provider' && booking.status === 'requested' && !booking.isConfirming;
  return awaitsAnswer && <RequestActions booking={booking} />;
}

export function BookingDetailScreen({ route }) {
  const bookingQuery = useBooking(route.params.id);
  if (!hasData(bookingQuery)) return <Screen title="Booking" query={bookingQuery} />;

  const booking = bookingQuery.data;
  return (
    <Screen
      title={SERVICES[booking.serviceType].label}
      query={bookingQuery}
      actions={booking.canRaiseEmergency && <EmergencyButton bookingId={booking.id} />}
      footer={renderFooter(booking)}
    >
      <StatusCard booking={booking} />
      <ScheduleCard booking={booking} />
      <AccessCard booking={booking} />
      <DogsCard booking={booking} />
      <PaymentCard booking={booking} />
      <InsuranceCard booking={booking} />
      <HistoryCard history={booking.history} />
      {booking.cancellation && <CancelButton booking={booking} />}
    </Screen>
  );
}
