// Migrates DATABASE_URL, and seeds it if it has no users.
import { addAgent } from '@maplehound/server/care/agents';
import sharp from 'sharp';
import { startBackend } from '../backend.js';
import { readDevState, updateDevState } from '../devState.js';
import { DATABASE_URL } from '../postgres.js';
import { createMovableClock } from '../standIns/clock.js';
import { seedApplications } from './applications.js';
import { seedConversations } from './conversations.js';
import { DEMO_EMAILS } from './demoAccounts.js';
import { seedBookingHistory } from './history.js';
import { seedOwners } from './owners.js';
import { seedProviders } from './providers.js';
import { seedTickets } from './tickets.js';
import { seedUpcomingBookings } from './upcoming.js';

// The server blocks this decoder when it loads. The seed's pictures are SVG.
sharp.unblock({ operation: ['VipsForeignLoadSvgBuffer'] });

async function seedDatabase(backend) {
  await addAgent(backend.ctx, { email: DEMO_EMAILS.agent, name: 'Robin Lee' });
  const users = { owners: await seedOwners(backend), providers: await seedProviders(backend) };
  await seedBookingHistory(backend, users);
  await seedUpcomingBookings(backend, users);
  await seedApplications(backend, users);
  await seedTickets(backend, users);
  await seedConversations(backend, users);
  await backend.db('notices').update({ emailDueAt: null });
}

const backend = await startBackend({
  databaseUrl: DATABASE_URL,
  clock: createMovableClock(),
  appUrl: 'http://localhost',
});
const { db } = backend;

// `isSeeding` is still true if the previous seed was interrupted. Only that seed's rows can exist.
if ((await readDevState(db)).isSeeding)
  await db.raw('truncate users, processor.cards, processor.banks, processor.entries cascade');

if (!(await db('users').first('id'))) {
  console.log('Seeding the empty database…');
  await updateDevState(db, { isSeeding: true });
  await seedDatabase(backend);
  await updateDevState(db, { isSeeding: false });
}
await backend.close();
