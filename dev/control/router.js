// The endpoints behind the app's "Demo controls" bar.
import cors from 'cors';
import express from 'express';
import { createApiClient } from '../apiClient.js';
import { updateDevState } from '../devState.js';
import { DEMO_EMAILS } from '../seed/demoAccounts.js';
import { createDemoWalkPlayer } from './demoWalk.js';

/** Runs the real two-step code flow for `email`. `submitForm(fields)` posts to the sign-in endpoint. */
async function signInWithCode(backend, email, submitForm) {
  // Switching accounts exceeds the limit of 5 codes an hour.
  await backend.db('rateLimits').whereLike('key', 'codesFor%').delete();
  await submitForm({ email });
  return submitForm({ email, code: backend.mail.getLatestCode(email) });
}

export function createControlRouter(backend) {
  const { apiUrl, clock, db, processor, settings } = backend;
  const api = createApiClient(apiUrl);
  const playDemoWalk = createDemoWalkPlayer(backend);
  const router = express.Router();
  const appPort = new URL(settings.appUrl).port;
  router.use(
    cors({ origin: [settings.appUrl, `http://localhost:${appPort}`, `http://127.0.0.1:${appPort}`] }),
  );

  router.post('/sign-in/:accountName', async (request, response) => {
    const email = DEMO_EMAILS[request.params.accountName];
    response.json(await signInWithCode(backend, email, (fields) => api.ok.post('/auth/login', fields)));
  });

  router.get('/agent-sign-in', async (_request, response) => {
    const { headers } = await signInWithCode(backend, DEMO_EMAILS.agent, (fields) =>
      fetch(`${apiUrl}/care/sign-in`, {
        method: 'POST',
        headers: { origin: apiUrl },
        body: new URLSearchParams(fields),
        redirect: 'manual',
      }),
    );
    // Cookies are not scoped by port, so the care tool receives this one.
    response.set('Set-Cookie', headers.getSetCookie()).redirect(`${apiUrl}/care`);
  });

  router.post('/advance-clock/:durationMs', async (request, response) => {
    clock.advance(Math.max(0, Number(request.params.durationMs) || 0));
    await updateDevState(db, { clockOffsetMs: clock.now() - Date.now() });
    await backend.server.sweepOnce();
    response.json({ now: clock.now() });
  });

  router.post('/fail-next-hold', (_request, response) => {
    processor.failNext('hold', 'decline');
    response.json({});
  });

  router.post('/demo-walk', async (_request, response) => response.json({ bookingId: await playDemoWalk() }));

  return router.use((error, _request, response, _next) =>
    response.status(500).json({ message: error.message }),
  );
}
