export const DEMO_EMAILS = {
  owner: 'alex@example.com',
  sitter: 'amelie@example.com',
  walker: 'sam@example.com',
  agent: 'robin@example.com',
};

/** The start of every simulated route, in Toronto. */
export const DEMO_HOME = { lat: 43.652, lng: -79.4105 };
