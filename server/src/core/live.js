// Carries live events between server processes, through PostgreSQL's LISTEN and NOTIFY.
import pg from 'pg';
import { prepared } from './database.js';

export const LIVE_CHANNEL = 'maplehound_live';
const RECONNECT_MS = 500;

const notify = prepared(`select pg_notify('${LIVE_CHANNEL}', :message)`);

/** For a statement that calls pg_notify itself. */
export const liveMessage = (event, userIds, ids) => JSON.stringify({ event, userIds, ids });

/**
 * Tells `userIds` about an event once the transaction commits, on whichever process holds their sockets.
 * Send ids only: a notification stops at 8,000 bytes, and the event's relay loads the rest.
 */
export const publish = (tx, event, userIds, ids) => notify(tx, { message: liveMessage(event, userIds, ids) });

/** `onGap` is called after a reconnect, since whatever was published meanwhile is gone. */
export function createListener(ctx, { onMessage, onGap }) {
  let client;
  let retry;
  let isClosed = false;

  async function connect() {
    client = new pg.Client({
      connectionString: ctx.settings.databaseUrl,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
      connectionTimeoutMillis: 5000,
    });
    client.on('notification', ({ payload }) => onMessage(JSON.parse(payload)));
    client.on('error', (err) => ctx.log.warn({ err }, 'The live listener lost its connection'));
    client.once('end', () => {
      // A failed attempt ends too, and so schedules the next.
      if (!isClosed) retry = setTimeout(() => connect().then(onGap, () => {}), RECONNECT_MS);
    });
    await client.connect();
    await client.query(`listen ${LIVE_CHANNEL}`);
  }

  return {
    connect,
    async close() {
      isClosed = true;
      clearTimeout(retry);
      await client?.end();
    },
  };
}
