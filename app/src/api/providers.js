export const searchSitters = (http, params) => http.get('/providers/search', { params });
export const fetchSitter = (http, id) => http.get(`/providers/${id}`);
export const fetchOpenDates = (http, id, serviceType) =>
  http.get(`/providers/${id}/availability`, { params: { serviceType } });
