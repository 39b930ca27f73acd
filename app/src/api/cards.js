export const fetchCards = (http) => http.get('/cards');
export const fetchCardSetupLink = (http) => http.get('/cards/setup-link');
export const removeCard = (http, id) => http.delete(`/cards/${encodeURIComponent(id)}`);
