export const fetchTickets = (http, cursor) => http.get('/tickets', { params: { cursor } });
export const fetchTicketBookings = (http, bookingId) =>
  http.get('/tickets/bookings', { params: { bookingId } });
export const createTicket = (http, ticket) => http.post('/tickets', ticket);
export const createEmergencyTicket = (http, bookingId) =>
  createTicket(http, { priority: 'emergency', bookingId });
