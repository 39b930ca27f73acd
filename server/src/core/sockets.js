import { MAX_BODY_BYTES } from '@maplehound/rules/limits';
import { Server } from 'socket.io';
import { SESSIONS_ENDED, assertSessionExists, authenticate } from '../accounts/sessions.js';
import { findUser } from '../accounts/users.js';
import { Refusal, signedOut, toRefusal } from './errors.js';
import { createListener } from './live.js';
import { runClientEvent } from './routes.js';

const MAX_WAITING_EVENTS = 200;
const tooManyWaiting = () =>
  new Refusal(429, 'rate_limited', `Up to ${MAX_WAITING_EVENTS} events can wait for an answer.`);

/** `user.roles` is from the handshake. It is reloaded if it lacks `access`, which may have been added since. */
async function refreshRoles(ctx, user, access = 'user') {
  if (access !== 'user' && !user.roles.includes(access)) user.roles = (await findUser(ctx, user.id)).roles;
}

/** Answers a socket's events one at a time, in the order they came, with `{ data }` or `{ error }`. */
function serveEvents(ctx, socket, clientEvents) {
  let turn = Promise.resolve();
  let waiting = 0;

  socket.onAny((name, ...args) => {
    const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : () => {};
    const refuse = (error) => acknowledge({ error: describe(ctx, error) });
    if (waiting >= MAX_WAITING_EVENTS) return refuse(tooManyWaiting());
    waiting += 1;
    turn = turn
      .then(async () => {
        if (!socket.connected) throw signedOut();
        await refreshRoles(ctx, socket.data.user, clientEvents[name]?.access);
        return runClientEvent(ctx, clientEvents, { name, user: socket.data.user, payload: args[0] });
      })
      .then((data) => acknowledge({ data }), refuse)
      .finally(() => (waiting -= 1));
  });
}

function describe(ctx, error) {
  const { status, body } = toRefusal(ctx, error);
  return { status, ...body };
}

export function createSockets(ctx, httpServer, { clientEvents, relays }) {
  const io = new Server(httpServer, {
    transports: ['websocket'],
    maxHttpBufferSize: MAX_BODY_BYTES,
    serveClient: false,
  });
  const getUserSockets = (userIds) =>
    userIds
      .flatMap((id) => [...(io.sockets.adapter.rooms.get(id) ?? [])])
      .map((id) => io.sockets.sockets.get(id));
  // Closing the transport makes a client reconnect, and so refetch whatever it missed.
  const closeTransport = (socket) => socket.conn.close();

  io.use(async (socket, next) => {
    try {
      socket.data.user = await authenticate(ctx, socket.handshake.auth.token);
      next();
    } catch (error) {
      const data = describe(ctx, error);
      next(Object.assign(new Error(data.message), { data }));
    }
  });

  io.on('connection', (socket) => {
    socket.join(socket.data.user.id);
    // A SESSIONS_ENDED event that was delivered between the token lookup and the join has missed this socket.
    assertSessionExists(ctx, socket.data.user.sessionId).catch(() => closeTransport(socket));
    serveEvents(ctx, socket, clientEvents);
  });

  function deliver({ event, userIds, ids }) {
    const sockets = getUserSockets(userIds);
    if (sockets.length === 0) return;
    if (event === SESSIONS_ENDED) {
      return sockets
        .filter(({ data }) => !ids.sessionId || data.user.sessionId === ids.sessionId)
        .forEach(closeTransport);
    }
    // Payloads load side by side, but each socket hears them in the order they were committed.
    const payload = relays[event] ? relays[event](ctx, ids) : ids;
    for (const socket of sockets) {
      socket.data.lastDelivery = Promise.all([payload, socket.data.lastDelivery]).then(
        ([loaded]) => void (loaded && socket.emit(event, loaded)),
        (err) => {
          ctx.log.error({ err, event }, 'A live event could not be loaded');
          closeTransport(socket);
        },
      );
    }
  }

  const listener = createListener(ctx, {
    onMessage: deliver,
    onGap: () => io.sockets.sockets.forEach(closeTransport),
  });

  return {
    open: listener.connect,
    /** Also closes the HTTP server, once the requests under way have been answered. */
    close: () => Promise.all([io.close(), listener.close()]),
  };
}
