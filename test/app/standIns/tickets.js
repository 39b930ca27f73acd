export const TICKET_ROUTES = {};
