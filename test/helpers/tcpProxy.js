import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';

/** Forwards a free loopback port to `targetPort`. `setOffline(true)` drops open connections and new ones. */
export async function startTcpProxy(targetPort) {
  const clientSockets = new Set();
  let isOffline = false;

  const server = net.createServer({ noDelay: true }, (client) => {
    if (isOffline) return client.destroy();
    clientSockets.add(client);
    pipeline(client, net.connect({ port: targetPort, host: '127.0.0.1', noDelay: true }), client, () =>
      clientSockets.delete(client),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setOffline(nextIsOffline) {
    isOffline = nextIsOffline;
    if (isOffline) clientSockets.forEach((socket) => socket.destroy());
  }

  async function close() {
    setOffline(true);
    await once(server.close(), 'close');
  }

  return { port: server.address().port, setOffline, close };
}
