import { UUID_PATTERN } from '@maplehound/rules/schemas/fields';
import { authenticate } from '../accounts/sessions.js';
import { forbidden, notFound } from './errors.js';
import { validate } from './validate.js';

/** `access` is `public`, `user` or a role. A route that names none admits nobody. */
function requireAccess(user, access) {
  if (access === 'user' || user.roles.includes(access)) return;
  throw forbidden(`This is for ${access}s. You can add that role in Settings.`);
}

/** Any path parameter called `id` or `somethingId` is a UUID. */
export function requireIds(params) {
  for (const name in params) {
    if (/^id$|Id$/.test(name) && !UUID_PATTERN.test(params[name])) throw notFound('record');
  }
}

export function splitRouteKey(key) {
  const [method, path] = key.split(' ');
  return { method: method.toLowerCase(), path };
}

async function answer(ctx, route, request, response) {
  let user = null;
  if (route.access !== 'public') {
    user = await authenticate(ctx, request.headers.authorization?.replace(/^Bearer /i, ''));
    requireAccess(user, route.access);
  }
  requireIds(request.params);
  const input = route.input && validate(route.input, request.method === 'GET' ? request.query : request.body);
  const result = await route.run(ctx, { user, input, params: request.params, request, response });
  if (response.headersSent) return;
  if (result === undefined) response.status(204).end();
  else response.status(route.status ?? 200).json(result);
}

/**
 * Mounts a table of routes, such as `'POST /dogs': { access: 'owner', input: dogSchema, run }`. `input` reads
 * the query of a GET and the body of anything else. What `run` returns is the JSON answer; nothing is a 204.
 */
export function mountRoutes(ctx, app, routes) {
  for (const [key, route] of Object.entries(routes)) {
    const { method, path } = splitRouteKey(key);
    app[method](path, (request, response) => answer(ctx, route, request, response));
  }
}

/** Client events are declared like routes, and reached by the socket or by `POST /events/:name`. */
export function runClientEvent(ctx, clientEvents, { name, user, payload }) {
  if (!Object.hasOwn(clientEvents, name)) throw notFound('kind of event');
  const handler = clientEvents[name];
  requireAccess(user, handler.access);
  return handler.run(ctx, { user, input: validate(handler.input, payload) });
}
