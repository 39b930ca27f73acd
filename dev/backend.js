// The real server with every outside part handed in. `npm run dev` and the tests both start here.
import { openDatabase } from '@maplehound/server/core/database';
import { createLog } from '@maplehound/server/core/log';
import { createServer } from '@maplehound/server/createServer';
import { createStandInIssuer } from './standIns/issuer.js';
import { startMailServer } from './standIns/mail.js';
import { processorPages } from './standIns/processor/pages.js';
import { createStandInProcessor } from './standIns/processor/processor.js';
import { startSite } from './standIns/site.js';
import { tilePages } from './standIns/tiles.js';

export const DEV_SETTINGS = {
  secretKey: 'for development only, and protecting nothing',
  mailFrom: 'hello@maplehound.example',
  onCallEmail: 'on-call@maplehound.example',
  supportPhone: '+18885550100',
  insurancePolicy: 'MH-2027',
  insuranceWording: 'Covers vet care for injury or illness during the booking, up to $25,000.',
  proxyHops: 0,
  socialIssuers: [],
};

/** Ports default to any free one. `hostname` is how clients reach the interface named by `host`. */
export async function startBackend({
  databaseUrl,
  clock,
  appUrl,
  host = '127.0.0.1',
  hostname = 'localhost',
  apiPort = 0,
  standInPort = 0,
  log = createLog({ level: 'warn' }),
  rateLimits,
}) {
  const db = openDatabase(databaseUrl, { log });
  await db.migrate.latest();

  const mail = await startMailServer();
  const site = await startSite({ port: standInPort, host });
  const standInUrl = `http://${hostname}:${site.port}`;
  // Sharing the pool is safe, because the server calls the processor with no transaction open.
  const processor = await createStandInProcessor({ db, clock, pagesUrl: standInUrl });
  const issuer = await createStandInIssuer({ siteUrl: standInUrl, clock });
  site.app.use(mail.pages, processorPages(processor), tilePages, issuer.router);

  const settings = {
    ...DEV_SETTINGS,
    databaseUrl,
    appUrl,
    smtpUrl: mail.url,
    socialIssuers: [issuer.config],
  };
  const parts = { settings, db, log, clock, processor, rateLimits };
  const server = createServer(parts);
  settings.publicUrl = `http://${hostname}:${(await server.listen({ port: apiPort, host })).port}`;

  return {
    ...parts,
    parts,
    server,
    ctx: server.ctx,
    mail,
    issuer,
    site,
    apiUrl: settings.publicUrl,
    standInUrl,
    async close() {
      await server.close();
      await Promise.all([mail.close(), site.close(), db.destroy()]);
    },
  };
}
