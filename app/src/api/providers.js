export const searchSitters = (http, params) => http.get('/providers/search', { params });
export const fetchSitterPins = (http, params) => http.get('/providers/search/pins', { params });
export const fetchSitter = (http, id) => http.get(`/providers/${id}`);
export const fetchSitterReviews = (http, id, cursor) =>
  http.get(`/providers/${id}/reviews`, { params: { cursor } });
export const fetchOpenDates = (http, id, serviceType) =>
  http.get(`/providers/${id}/availability`, { params: { serviceType } });
