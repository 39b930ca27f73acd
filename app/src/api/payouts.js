export const fetchPayouts = (http, cursor) => http.get('/payouts', { params: { cursor } });
export const fetchBankAccount = (http) => http.get('/payouts/bank');
export const fetchBankSetupLink = (http) => http.get('/payouts/setup-link');
