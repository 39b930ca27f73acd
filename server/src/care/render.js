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
import { sections } from './sections.js';

const VIEWS = fileURLToPath(new URL('views', import.meta.url));

/** What every view can use. Views print with `<%= %>`, which escapes; `<%- %>` is only for `include`. */
const helpers = {
  ...format,
  ...names,
  ...words,
  iconPath: (name) => icons[`mdi-${name}`.replace(/-(.)/g, (_, letter) => letter.toUpperCase())],
  momentIn: (instant, zone) => format.formatMoment(localStamp(instant, zone)),
  periodOf,
};

const sidebar = (ctx, path) =>
  Promise.all(
    sections.map(async (section) => ({
      ...section,
      count: await section.count?.(ctx),
      isCurrent: section.path === `/${path.split('/')[1]}`,
    })),
  );

export async function renderPage(ctx, request, response, view, data) {
  const { agent = null } = request;
  const locals = {
    ...helpers,
    now: ctx.clock.now(),
    photoOf: (id) => photoLinks(ctx, id),
    agent,
    sidebar: agent && (await sidebar(ctx, request.path)),
    flash: takeFlash(ctx, request, response),
    problem: null,
    postedTo: null,
    fields: {},
    typed: {},
    view,
    ...data,
  };
  response.send(await ejs.renderFile(`${VIEWS}/layout.ejs`, locals, { root: VIEWS, cache: true }));
}
