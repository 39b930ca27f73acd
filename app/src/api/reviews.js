export const createReview = (http, review) => http.post('/reviews', review);
