import { citySection } from './pages/cities.js';
import { walkSection } from './pages/walks.js';

/**
 * The sidebar, top to bottom. A section is `{ path, label, icon, count?, pages }`, and `pages` holds two kinds
 * of entry, both for signed-in agents only:
 *   'GET /path':  { view, input?, load(ctx, request) }, where `load` returns the view's data, with a `title`;
 *   'POST /path': { page, input?, act(tx, request) }, where `act` returns `{ action, subjectId, reason?, message,
 *                 goTo }`, and `page` is the GET to show again after a refusal.
 */
export const sections = [walkSection, citySection];

export const carePages = Object.assign({}, ...sections.map((section) => section.pages));
