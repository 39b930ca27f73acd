const REQUEST_PATHS = { stay: '/bookings', walk: '/walks' };

export const fetchBookings = (http, params) => http.get('/bookings', { params });
export const fetchBooking = (http, id) => http.get(`/bookings/${id}`);
export const fetchQuote = (http, kind, request) => http.post(`${REQUEST_PATHS[kind]}/quote`, request);
export const createBooking = (http, kind, request) => http.post(REQUEST_PATHS[kind], request);
export const acceptBooking = (http, id) => http.post(`/bookings/${id}/accept`);
export const declineBooking = (http, id) => http.post(`/bookings/${id}/decline`);
export const cancelBooking = (http, { id, expectedRefundCents }) =>
  http.post(`/bookings/${id}/cancel`, { expectedRefundCents });
export const fetchAccess = (http, id) => http.get(`/bookings/${id}/access`);
export const saveAccess = (http, id, access) => http.put(`/bookings/${id}/access`, access);
