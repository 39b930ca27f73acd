import { io } from 'socket.io-client';

/** A connected socket for a person. `heard` lists what has arrived, and `next` waits for a matching event. */
export async function connectSocket(world, person, apiUrl = world.apiUrl) {
  const { accessToken } = await person.tokens();
  const socket = io(apiUrl, {
    transports: ['websocket'],
    auth: { token: accessToken },
    reconnection: false,
    forceNew: true,
  });
  world.onClose(() => socket.close());
  const heard = [];
  socket.onAny((event, payload) => heard.push({ event, payload }));
  await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));

  return {
    socket,
    heard,
    send: (event, payload) => socket.emitWithAck(event, payload),
    next: (event, matches = () => true) =>
      new Promise((resolve) => socket.on(event, (payload) => matches(payload) && resolve(payload))),
  };
}
