import { isWalk } from '@maplehound/rules/bookingStates';
import { SERVICES } from '@maplehound/rules/words';
import { Button } from '../../components/Button';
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
import { PostedReviewCard } from './PostedReviewCard';
import { RequestActions } from './RequestActions';
import { ReviewForm } from './ReviewForm';
import { ScheduleCard } from './ScheduleCard';
import { SearchAgainButton, canSearchAgain } from './SearchAgainButton';
import { StatusCard } from './StatusCard';
import { WalkActions, hasWalkActions } from './WalkActions';

function renderFooter(booking) {
  if (isWalk(booking)) return hasWalkActions(booking) && <WalkActions booking={booking} />;
  if (canSearchAgain(booking)) return <SearchAgainButton booking={booking} />;
  const awaitsAnswer = booking.side === 'provider' && booking.status === 'requested' && !booking.isConfirming;
  return awaitsAnswer && <RequestActions booking={booking} />;
}

export function BookingDetailScreen({ navigation, route }) {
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
      {booking.canReview && <ReviewForm booking={booking} />}
      {booking.review && <PostedReviewCard booking={booking} />}
      <ScheduleCard booking={booking} />
      <AccessCard booking={booking} />
      <DogsCard booking={booking} />
      <PaymentCard booking={booking} />
      <InsuranceCard booking={booking} />
      <HistoryCard history={booking.history} />
      <Button
        kind="outlined"
        icon="headset"
        label="Contact support"
        onPress={() => navigation.navigate('NewTicket', { bookingId: booking.id })}
      />
      {booking.cancellation && <CancelButton booking={booking} />}
    </Screen>
  );
}
