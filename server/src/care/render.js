import { fileURLToPath } from 'node:url';
import * as format from '@maplehound/rules/format';
import * as names from '@maplehound/rules/names';
import * as words from '@maplehound/rules/words';
import icons from '@mdi/js';
import ejs from 'ejs';
import { periodOf } from '../bookings/noticeKinds.js';
import { localStamp } from '../core/zones.js';
import { photoLinks } from '../photos/links.js';
import { takeFlash } from './cookies.js';
import * as labels from './labels.js';
import { countOpenEmergencies } from './pages/tickets.js';
import { sections } from './sections.js';

const VIEWS = fileURLToPath(new URL('views', import.meta.url));

/** What every view can use. Views print with `<%= %>`, which escapes; `<%- %>` is only for `include`. */
const helpers = {
  ...format,
  ...names,
  ...words,
  ...labels,
  iconPath: (name) => icons[`mdi-${name}`.replace(/-(.)/g, (_, letter) => letter.toUpperCase())],
  momentIn: (instant, zone) => format.formatMoment(localStamp(instant, zone)),
  periodOf,
};

const getFirstSegment = (path) => path.split('/')[1];

const loadSidebar = (ctx, path) =>
  Promise.all(
    sections.map(async (section) => ({
      ...section,
      count: await section.count?.(ctx),
      isCurrent: Object.keys(section.pages).some((key) => getFirstSegment(key) === getFirstSegment(path)),
    })),
  );

export async function renderPage(ctx, request, response, view, data) {
  const { agent = null } = request;
  const locals = {
    ...helpers,
    now: ctx.clock.now(),
    photoOf: (id) => photoLinks(ctx, id),
    agent,
    sidebar: agent && (await loadSidebar(ctx, request.path)),
    emergencyCount: agent ? await countOpenEmergencies(ctx) : 0,
    // The banner counts only the emergencies that the page itself does not show.
    shownEmergencyCount: 0,
    // A poll from any open tab must not consume the message that follows a form's redirect.
    flash: request.get('Live-Refresh') ? null : takeFlash(ctx, request, response),
    refreshUrl: null,
    problem: null,
    postedTo: null,
    fields: {},
    typed: {},
    view,
    ...data,
  };
  response.send(await ejs.renderFile(`${VIEWS}/layout.ejs`, locals, { root: VIEWS, cache: true }));
}
