import { SECOND } from '@maplehound/rules/time';
import { ApiError, createNetworkError } from '../api/errors';
import { createEmitter } from '../utils/store';

const ACK_TIMEOUT_MS = 10 * SECOND;
const RECONNECT_DELAY_MS = 3 * SECOND;

/** Manages the signed-in user's socket. `on` accepts the server's event names, 'connect' and 'disconnect'. */
export function createSocketClient({ apiUrl, openSocket, session }) {
  const emitter = createEmitter();
  let current = null;

  // Each user gets a new socket, so that packets buffered for one user are never sent as another.
  function openConnection(userId) {
    let accessToken;
    let reconnectTimer;

    async function provideAuth(callback) {
      accessToken = (await session.getTokens())?.accessToken;
      callback({ token: accessToken });
    }

    const socket = openSocket(apiUrl, {
      transports: ['websocket'],
      forceNew: true,
      reconnectionDelay: 500,
      reconnectionDelayMax: 15 * SECOND,
      auth: provideAuth,
    });
    socket.onAny(emitter.emit);
    socket.on('connect', () => emitter.emit('connect'));
    socket.on('disconnect', () => emitter.emit('disconnect'));

    function scheduleReconnect(delayMs) {
      if (current?.socket === socket) reconnectTimer = setTimeout(() => socket.connect(), delayMs);
    }

    // Socket.IO retries transport errors (`socket.active`), but not a handshake that the server rejected.
    socket.on('connect_error', (error) => {
      if (socket.active) return;
      if (error.data?.status !== 401) return scheduleReconnect(RECONNECT_DELAY_MS);
      session.refreshTokens(accessToken).then(
        () => scheduleReconnect(0),
        () => scheduleReconnect(RECONNECT_DELAY_MS),
      );
    });

    function closeSocket() {
      clearTimeout(reconnectTimer);
      socket.disconnect();
    }

    return { userId, socket, closeSocket };
  }

  return {
    on: (eventName, listener) =>
      emitter.subscribe((emittedName, payload) => {
        if (emittedName === eventName) listener(payload);
      }),

    isConnectedAs: (userId) => current?.userId === userId && current.socket.connected,

    /** Connects as `userId`, or disconnects when it is null. */
    setUser(userId) {
      if (current?.userId === userId) return;
      current?.closeSocket();
      current = userId ? openConnection(userId) : null;
    },

    /** Skips the remaining backoff delay. */
    reconnectNow() {
      if (current && !current.socket.connected) current.socket.disconnect().connect();
    },

    /** Resolves to the acknowledgement's data, or rejects with an ApiError. */
    async sendEvent(eventName, payload) {
      const { data, error } = await current.socket
        .timeout(ACK_TIMEOUT_MS)
        .emitWithAck(eventName, payload)
        .catch(() => Promise.reject(createNetworkError()));
      if (error) throw new ApiError(error.status, error);
      return data;
    },
  };
}
