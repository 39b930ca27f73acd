export const fetchApprovalStatus = (http) => http.get('/application/status');
export const fetchApplication = (http) => http.get('/application');
export const saveDraft = (http, draft, asUserId) => http.put('/application/draft', draft, { asUserId });
export const submitApplication = (http, application) => http.post('/application/submit', application);
export const updateListing = (http, listing) => http.put('/application/listing', listing);
