export const createEmergencyTicket = (http, bookingId) =>
  http.post('/tickets', { priority: 'emergency', bookingId });
