export const fetchDogs = (http) => http.get('/dogs');
export const saveDog = (http, { id, ...dog }) =>
  id ? http.put(`/dogs/${id}`, dog) : http.post('/dogs', dog);
export const deleteDog = (http, id) => http.delete(`/dogs/${id}`);
