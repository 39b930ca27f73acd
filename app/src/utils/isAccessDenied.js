/** True if a query's last `error` is a 403 or 404. Its cached data must then be neither shown nor persisted. */
export const isAccessDenied = ({ error }) => [403, 404].includes(error?.status);
