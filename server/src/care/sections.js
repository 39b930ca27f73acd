import { applicationSection } from './pages/applications.js';
import { citySection } from './pages/cities.js';
import { overviewSection } from './pages/overview.js';
import { paymentSection } from './pages/payments.js';
import { searchSection } from './pages/search.js';
import { ticketSection } from './pages/tickets.js';
import { walkSection } from './pages/walks.js';

/**
 * The sidebar, top to bottom. A section is `{ path, label, icon, count?, pages }`, and `pages` holds two kinds
 * of entry, both for signed-in agents only:
 *   'GET /path':  { view, input?, load(ctx, request) }, where `load` returns the view's data, with a `title`;
 *   'POST /path': { page, input?, prepare?(ctx, request), act(tx, request) }, where `act` returns `{ action,
 *                 subjectId, reason?, message, goTo }`, and `page` is the GET to show again after a refusal.
 *                 `prepare` runs before the transaction, and its result is `request.prepared`.
 */
export const sections = [
  overviewSection,
  ticketSection,
  walkSection,
  applicationSection,
  paymentSection,
  searchSection,
  citySection,
];

export const carePages = Object.assign({}, ...sections.map((section) => section.pages));
