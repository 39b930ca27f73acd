import { MAX_BODY_BYTES } from '@maplehound/rules/limits';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { createCareRouter } from './care/router.js';
import { notFound, toRefusal } from './core/errors.js';
import { logRequests } from './core/log.js';
import { mountRoutes } from './core/routes.js';
import { routes } from './subjects.js';

/** The middleware, in the order that a request meets it. */
export function createHttpApp(ctx) {
  const { settings } = ctx;
  const app = express().set('trust proxy', settings.proxyHops).set('etag', false);

  app.use(logRequests(ctx.log));
  app.use(
    helmet({
      contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
      // Under no-referrer, browsers post forms with "Origin: null", which the care tool refuses.
      referrerPolicy: { policy: 'same-origin' },
    }),
  );
  app.use((_request, response, next) => {
    // The app keeps to this time, so a phone whose clock is wrong still stamps a walk correctly.
    response.setHeader('Server-Time', +ctx.clock.now()).setHeader('Cache-Control', 'no-store');
    next();
  });

  app.use('/care', createCareRouter(ctx));

  // The API takes a bearer token and no cookie, so another origin has nothing to borrow.
  app.use(cors({ exposedHeaders: 'Server-Time', maxAge: 7200 }));
  app.use(express.json({ limit: MAX_BODY_BYTES }));
  mountRoutes(ctx, app, routes);

  app.use(() => {
    throw notFound('address');
  });
  app.use((error, _request, response, _next) => {
    const { status, body } = toRefusal(ctx, error);
    response.status(status).json(body);
  });
  return app;
}
