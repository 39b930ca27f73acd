import compression from 'compression';
import cookieParser from 'cookie-parser';
import express from 'express';
import { MAX_BODY_BYTES } from '@maplehound/rules/limits';
import { inTransaction } from '../core/database.js';
import { Refusal, forbidden, notFound, toRefusal } from '../core/errors.js';
import { requireIds, splitRouteKey } from '../core/routes.js';
import { validate } from '../core/validate.js';
import { recordAction } from './actions.js';
import { agentHolding } from './agents.js';
import { assets } from './assets.js';
import { SESSION_COOKIE, setFlash } from './cookies.js';
import { renderPage } from './render.js';
import { carePages } from './sections.js';
import { signInRouter } from './signIn.js';

async function showPage(ctx, page, request, response, form) {
  const input = page.input && validate(page.input, request.query);
  const data = await page.load(ctx, { agent: request.agent, params: request.params, input });
  await renderPage(ctx, request, response, page.view, {
    refreshUrl: `/care${request.url}`,
    ...data,
    ...form,
  });
}

/** Fills the parameters of a page key, such as 'GET /tickets/:id'. */
const buildPageUrl = (pageKey, params) =>
  `/care${splitRouteKey(pageKey).path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]))}`;

/** The action and its record commit together. A refusal shows the form again, with what was typed. */
async function submitForm(ctx, form, request, response) {
  const { agent, params, body = {} } = request;
  try {
    const input = form.input && validate(form.input, body);
    const prepared = await form.prepare?.(ctx, { params, input });
    const outcome = await inTransaction(ctx, async (tx) => {
      const done = await form.act(tx, { agent, params, input, prepared });
      await recordAction(tx, agent.id, done);
      return done;
    });
    setFlash(ctx, response, outcome.message).redirect(303, `/care${outcome.goTo}`);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const refused = {
      problem: error.message,
      fields: error.body.fields ?? {},
      typed: body,
      postedTo: `/care${request.path}`,
      refreshUrl: buildPageUrl(form.page, params),
    };
    await showPage(ctx, carePages[form.page], request, response.status(error.status), refused);
  }
}

export function createCareRouter(ctx) {
  const router = express.Router();
  router.use(compression());
  router.use('/assets', assets);
  router.use(cookieParser());
  router.use(async (request, _response, next) => {
    if (!['GET', 'HEAD'].includes(request.method) && request.headers.origin !== ctx.settings.publicUrl) {
      throw forbidden(`That form was not sent from ${ctx.settings.publicUrl}/care, so nothing was changed.`);
    }
    request.agent = await agentHolding(ctx, request.cookies[SESSION_COOKIE]);
    next();
  });
  router.use(express.urlencoded({ limit: MAX_BODY_BYTES }));
  router.use(signInRouter(ctx));
  router.use((request, response, next) => {
    if (request.agent) return next();
    const query = request.method === 'GET' ? `?${new URLSearchParams({ next: request.path })}` : '';
    response.redirect(303, `/care/sign-in${query}`);
  });

  for (const [key, entry] of Object.entries(carePages)) {
    const { method, path } = splitRouteKey(key);
    router[method](path, (request, response) => {
      requireIds(request.params);
      return (method === 'get' ? showPage : submitForm)(ctx, entry, request, response);
    });
  }

  router.use(() => {
    throw notFound('page');
  });
  router.use((error, request, response, _next) => {
    const { status, message } = toRefusal(ctx, error);
    return renderPage(ctx, request, response.status(status), 'problem', {
      title: status === 404 ? 'Not found' : 'That didn’t work',
      message,
    });
  });
  return router;
}
