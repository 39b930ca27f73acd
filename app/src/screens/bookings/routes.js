import { BookingDetailScreen } from './BookingDetailScreen';

export const BOOKING_ROUTES = {
  Booking: { path: 'bookings/:id', component: BookingDetailScreen },
};
