// Carries live events between server processes, through PostgreSQL's LISTEN and NOTIFY.
import pg from 'pg';
import { prepared } from './database.js';

export const LIVE_CHANNEL = 'maplehound_live';
const RECONNECT_MS = 500;
const HEARTBEAT_MS = 3000;
const RESPONSE_TIMEOUT_MS = 5000;

const notify = prepared(`select pg_notify('${LIVE_CHANNEL}', :message)`);

/** For a statement that calls pg_notify itself. */
export const liveMessage = (event, userIds, ids) => JSON.stringify({ event, userIds, ids });

/**
 * Tells `userIds` about an event once the transaction commits, on whichever process holds their sockets.
 * Send ids only: a notification stops at 8,000 bytes, and the event's relay loads the rest.
 */
export const publish = (tx, event, userIds, ids) => notify(tx, { message: liveMessage(event, userIds, ids) });

/** `onGap` is called after a reconnect, because notifications sent while disconnected are lost. */
export function createListener(ctx, { onMessage, onGap }) {
  let currentClient;
  let reconnectTimer;
  let isClosed = false;

  const logFailure = (err) => ctx.log.warn({ err }, 'The live listener lost its connection');

  /** Repeating LISTEN has no effect, so it is also the heartbeat. A failure ends `client`. */
  async function sendListen(client) {
    try {
      await client.query(`listen ${LIVE_CHANNEL}`);
    } catch (error) {
      await client.end();
      throw error;
    }
  }

  async function connect() {
    const client = new pg.Client({
      connectionString: ctx.settings.databaseUrl,
      connectionTimeoutMillis: RESPONSE_TIMEOUT_MS,
      query_timeout: RESPONSE_TIMEOUT_MS,
    });
    currentClient = client;
    let heartbeatTimer;

    // A listener only reads, so without a heartbeat a silently dropped connection would go unnoticed.
    function scheduleHeartbeat() {
      heartbeatTimer = setTimeout(() => sendListen(client).then(scheduleHeartbeat, logFailure), HEARTBEAT_MS);
    }

    client.on('notification', ({ payload }) => onMessage(JSON.parse(payload)));
    client.on('error', logFailure);
    // A failed connection attempt also emits 'end', which schedules the next attempt.
    client.once('end', () => {
      clearTimeout(heartbeatTimer);
      if (!isClosed) reconnectTimer = setTimeout(() => connect().then(onGap, () => {}), RECONNECT_MS);
    });
    await client.connect();
    await sendListen(client);
    scheduleHeartbeat();
  }

  return {
    connect,
    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      await currentClient?.end();
    },
  };
}
