export const PROVIDER_TOOL_ROUTES = {};
