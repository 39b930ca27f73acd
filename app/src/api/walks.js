export const fetchWalk = (http, id) => http.get(`/walks/${id}`);
