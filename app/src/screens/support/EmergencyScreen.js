import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Strip } from '../../components/Strip';
import { useIsOnline } from '../../hooks/device';
import { useCreateEmergencyTicket, useTicketBookings } from '../../hooks/tickets';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { BookingPicker } from './BookingPicker';
import { CallSupportButton } from './CallSupportButton';
import { SupportIntro } from './SupportIntro';

const STATES = {
  ready: {
    icon: 'alert-outline',
    tone: 'bad',
    title: 'Need help right now?',
    text: 'One tap alerts our care team, day or night. They see this booking and phone you.',
  },
  sent: {
    icon: 'check-circle-outline',
    tone: 'good',
    title: 'The care team has been alerted',
    text: 'They have this booking’s details and will phone you. Keep your phone close.',
  },
  offline: {
    icon: 'cloud-off-outline',
    tone: 'warning',
    title: 'Phone us now',
    text: 'You’re offline, so nothing was sent. Our care team answers day and night.',
  },
  noBooking: {
    icon: 'phone-alert-outline',
    tone: 'bad',
    title: 'Phone us now',
    text: 'You have no current booking to alert us about, but our care team answers day and night.',
  },
};

function MissingBookingState({ bookingsQuery }) {
  const isOnline = useIsOnline();
  if (!isOnline) return <EmptyState {...STATES.offline} />;
  return <QueryState query={bookingsQuery}>{() => <EmptyState {...STATES.noBooking} />}</QueryState>;
}

export function EmergencyScreen({ route }) {
  const initialBookingId = route.params?.bookingId;
  const bookingsQuery = useTicketBookings(initialBookingId);
  const [selectedId, setSelectedId] = useState(initialBookingId);
  const { mutate, reset, isPending, isSuccess, error } = useCreateEmergencyTicket();
  const bookings = bookingsQuery.data?.filter((booking) => booking.canRaiseEmergency);
  const bookingId = selectedId ?? bookings?.[0]?.id;
  useAnnouncement(isSuccess && STATES.sent.title);

  function selectBooking(id) {
    if (id !== bookingId) reset();
    setSelectedId(id);
  }

  function sendAlert() {
    // Pins the default, which a refetch could otherwise change under the confirmation.
    setSelectedId(bookingId);
    mutate(bookingId);
  }

  const footer = (
    <>
      {error && <Strip tone="bad">{error.message}</Strip>}
      {bookingId && !isSuccess && (
        <Button
          danger
          icon="alert-outline"
          label="Alert the care team"
          busy={isPending}
          onPress={sendAlert}
        />
      )}
      {bookingId ? <CallSupportButton /> : <CallSupportButton danger kind="filled" />}
    </>
  );
  return (
    <Screen title="Emergency" footer={footer}>
      <Strip tone="warning">If a life is at risk, call 911 or the nearest vet first.</Strip>
      {bookingId ? (
        <>
          {isSuccess ? (
            <EmptyState {...STATES.sent} />
          ) : (
            <Card>
              <SupportIntro {...STATES.ready} />
            </Card>
          )}
          <BookingPicker bookings={bookings} selectedId={bookingId} onSelect={selectBooking} />
        </>
      ) : (
        <MissingBookingState bookingsQuery={bookingsQuery} />
      )}
    </Screen>
  );
}
