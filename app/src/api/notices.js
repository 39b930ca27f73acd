export const fetchNotices = (http, cursor) => http.get('/notices', { params: { cursor } });
export const fetchUnreadNoticeCount = (http) => http.get('/notices/unread-count');
export const markNoticesRead = (http, throughId) => http.post('/notices/read', { throughId });
