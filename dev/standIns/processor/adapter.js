// The stand-in as an adapter, to rehearse a production set-up: PAYMENT_PROCESSOR=./dev/standIns/processor/adapter.js
import { openDatabase } from '@maplehound/server/core/database';
import { startSite } from '../site.js';
import { processorPages } from './pages.js';
import { createStandInProcessor } from './processor.js';

export default async function createProcessor(env) {
  const db = openDatabase(env.DATABASE_URL, { poolSize: 4 });
  const site = await startSite();
  const processor = await createStandInProcessor({
    db,
    clock: { now: () => new Date() },
    pagesUrl: `http://localhost:${site.port}`,
  });
  site.app.use(processorPages(processor));
  return { ...processor, close: () => Promise.all([site.close(), db.destroy()]) };
}
