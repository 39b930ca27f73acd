import { once } from 'node:events';
import http from 'node:http';
import { createMailer } from './core/mailer.js';
import { createRateLimits } from './core/rateLimits.js';
import { createSecrets } from './core/secrets.js';
import { createSockets } from './core/sockets.js';
import { createSweeper } from './core/sweeper.js';
import { createHttpApp } from './createHttpApp.js';
import { openSearchDatabase } from './providers/searchQueries.js';
import { clientEvents, relays, sweeps } from './subjects.js';

/**
 * Builds the server from its outside parts, without listening. `ctx` is what every service takes first.
 * `processor` may be null. The caller owns `db` and `processor`, and closes them after `close()`.
 */
export function createServer({ settings, db, log, clock, processor, rateLimits }) {
  const secrets = createSecrets(settings.secretKey);
  const spend = createRateLimits({ db, secrets, limits: rateLimits });
  const searchDb = openSearchDatabase(settings.databaseUrl, log);
  const ctx = {
    settings,
    db,
    searchDb,
    log,
    clock,
    processor,
    secrets,
    spend,
    mailer: createMailer(settings),
    photoLinkCache: new Map(),
  };

  const httpServer = http.createServer(createHttpApp(ctx));
  const sockets = createSockets(ctx, httpServer, { clientEvents, relays });
  const sweeper = createSweeper(ctx, sweeps);

  return {
    ctx,
    async listen({ port, host }) {
      await sockets.open();
      await once(httpServer.listen(port, host), 'listening');
      return httpServer.address();
    },
    startSweeping: sweeper.start,
    sweepOnce: sweeper.sweepOnce,
    async close() {
      // A kept-alive connection would otherwise stay open after its last answer.
      const reaper = setInterval(() => httpServer.closeIdleConnections(), 50);
      await Promise.all([sockets.close(), sweeper.stop()]);
      clearInterval(reaper);
      await searchDb.destroy();
    },
  };
}
