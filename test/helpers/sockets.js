import { io } from 'socket.io-client';

/** Connects a socket as `user`. `receivedEvents` collects `{ event, payload }` in arrival order. */
export async function connectSocket(backend, user, apiUrl = backend.apiUrl) {
  const { accessToken } = await user.getTokens();
  const socket = io(apiUrl, {
    transports: ['websocket'],
    auth: { token: accessToken },
    reconnection: false,
    forceNew: true,
  });
  backend.onClose(() => socket.close());
  const receivedEvents = [];
  socket.onAny((event, payload) => receivedEvents.push({ event, payload }));
  await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));

  const waitForEvent = (event, predicate = () => true) =>
    new Promise((resolve) => {
      socket.on(event, (payload) => {
        if (predicate(payload)) resolve(payload);
      });
    });

  return {
    socket,
    receivedEvents,
    waitForEvent,
    send: (event, payload) => socket.emitWithAck(event, payload),
  };
}
