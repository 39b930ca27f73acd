export const APPLICATION_ROUTES = {};
