import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { io } from 'socket.io-client';
import { startSharedBackend } from '../helpers/sharedBackend.js';
import { connectSocket } from '../helpers/sockets.js';
import { addOwner } from '../helpers/users.js';

const backend = await startSharedBackend();

/** Delays the result of the next prepared query until `task` has finished. */
function runAfterNextQuery(testContext, task) {
  const { ctx, db } = backend;
  const restoreDatabase = () => {
    ctx.db = db;
  };
  testContext.after(restoreDatabase);
  ctx.db = {
    raw: (sql, bindings) => ({
      async options(queryOptions) {
        restoreDatabase();
        const result = await db.raw(sql, bindings).options(queryOptions);
        await task();
        return result;
      },
    }),
  };
}

test(
  'a socket is closed if its session ends during the handshake',
  { timeout: 30_000 },
  async (testContext) => {
    const owner = await addOwner(backend);
    const existingSocket = await connectSocket(backend, owner);
    const { accessToken } = await owner.getTokens();
    // The next query is the handshake's token lookup. The 'disconnect' shows that the sign-out has been delivered.
    runAfterNextQuery(testContext, () =>
      Promise.all([existingSocket.waitForEvent('disconnect'), owner.ok.post('/auth/logout')]),
    );

    const socket = io(backend.apiUrl, {
      transports: ['websocket'],
      auth: { token: accessToken },
      reconnection: false,
      forceNew: true,
    });
    backend.onClose(() => socket.close());

    const [reason] = await once(socket, 'disconnect');
    assert.equal(reason, 'transport close');
  },
);
