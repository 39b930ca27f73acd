import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';

/**
 * Forwards a free loopback port to `targetPort`. `setOffline(true)` drops open connections and new ones.
 * `freezeConnections()` stops forwarding on the open ones, without closing them.
 */
export async function startTcpProxy(targetPort, connectOptions) {
  const upstreamsByClient = new Map();
  let isOffline = false;

  const server = net.createServer({ noDelay: true }, (client) => {
    if (isOffline) return client.destroy();
    const upstream = net.connect({ port: targetPort, host: '127.0.0.1', noDelay: true, ...connectOptions });
    upstreamsByClient.set(client, upstream);
    pipeline(client, upstream, client, () => upstreamsByClient.delete(client));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setOffline(nextIsOffline) {
    isOffline = nextIsOffline;
    if (isOffline) for (const client of upstreamsByClient.keys()) client.destroy();
  }

  function freezeConnections() {
    for (const socket of [...upstreamsByClient].flat()) socket.unpipe().resume();
  }

  async function close() {
    setOffline(true);
    await once(server.close(), 'close');
  }

  return { port: server.address().port, setOffline, freezeConnections, close };
}
