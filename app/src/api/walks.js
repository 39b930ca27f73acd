export const fetchWalk = (http, id) => http.get(`/walks/${id}`);
export const fetchWalkHours = (http) => http.get('/availability/walk');
export const saveWalkHours = (http, hours) => http.put('/availability/walk', hours);
