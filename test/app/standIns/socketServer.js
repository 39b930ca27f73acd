import { EventEmitter } from 'node:events';

/** An in-process stand-in for socket.io-client. A client event is answered by `api` as 'POST /events/{name}'. */
export function createSocketServer(api) {
  const serverEvents = new EventEmitter();

  async function emitWithAck(eventName, body) {
    if (api.isOffline()) throw new Error('socket has been disconnected');
    const { status, data } = api.handleRequest({ route: `POST /events/${eventName}`, body });
    return status < 400 ? { data } : { error: { status, ...data } };
  }

  function openSocket() {
    const socket = new EventEmitter();

    function setConnected(isConnected) {
      socket.connected = isConnected;
      // Deferred, so that the caller can add its listeners first.
      Promise.resolve().then(() => socket.emit(isConnected ? 'connect' : 'disconnect'));
      return socket;
    }

    socket.connect = () => setConnected(!api.isOffline());
    socket.disconnect = () => setConnected(false);
    socket.onAny = (listener) => serverEvents.on('event', listener);
    socket.timeout = () => ({ emitWithAck });
    return socket.connect();
  }

  return { openSocket, emitEvent: (eventName, payload) => serverEvents.emit('event', eventName, payload) };
}
