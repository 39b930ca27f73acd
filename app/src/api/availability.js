export const fetchOfferedServices = (http) => http.get('/availability/services');
export const fetchCalendar = (http, serviceType) => http.get('/availability', { params: { serviceType } });
export const updateCalendar = (http, update) => http.patch('/availability', update);
export const fetchWalkHours = (http) => http.get('/availability/walk');
export const saveWalkHours = (http, hours) => http.put('/availability/walk', hours);
