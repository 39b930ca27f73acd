import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EVENTS } from '@maplehound/rules/events';
import pg from 'pg';
import { createChat } from '../helpers/messages.js';
import { startSharedBackend } from '../helpers/sharedBackend.js';
import { connectSocket } from '../helpers/sockets.js';
import { startTcpProxy } from '../helpers/tcpProxy.js';

const backend = await startSharedBackend();

/** Starts a server whose listener connects through a proxy. Its query pool stays direct. */
async function startProxiedServer() {
  const { host, port, user, password, database } = new pg.Client(backend.settings.databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host };
  const proxy = await startTcpProxy(port, target);
  backend.onClose(proxy.close);
  const credentials = [user, password ?? ''].map(encodeURIComponent).join(':');
  const databaseUrl = `postgres://${credentials}@127.0.0.1:${proxy.port}/${database}`;
  return { proxy, url: await backend.startExtraServer({ settings: { ...backend.settings, databaseUrl } }) };
}

const FAULTS = {
  drops(proxy) {
    proxy.setOffline(true);
    proxy.setOffline(false);
  },
  'goes silent': (proxy) => proxy.freezeConnections(),
};

for (const [description, injectFault] of Object.entries(FAULTS)) {
  test(`after the listener’s connection ${description}, clients reconnect and get live events`, async () => {
    const { proxy, url } = await startProxiedServer();
    const { owner, sitter, sendMessage } = await createChat(backend);
    const { socket } = await connectSocket(backend, sitter, url);

    const disconnected = new Promise((resolve) => socket.once('disconnect', resolve));
    injectFault(proxy);
    // Socket.IO clients reconnect automatically after this reason, and the app then refetches.
    assert.equal(await disconnected, 'transport close');

    const received = (await connectSocket(backend, sitter, url)).waitForEvent(EVENTS.messageNew);
    await sendMessage(owner, 'Are you there?');
    assert.equal((await received).body, 'Are you there?');
  });
}
