import { once } from 'node:events';
import express from 'express';

/** A listening Express app, for stand-ins to put their pages on. */
export async function startSite({ port = 0, host = '127.0.0.1' } = {}) {
  const app = express();
  const server = app.listen(port, host);
  await once(server, 'listening');
  return {
    app,
    port: server.address().port,
    close() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      return closed;
    },
  };
}
