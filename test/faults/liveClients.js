import { MINUTE, SECOND } from '@maplehound/rules/time';
import { io } from 'socket.io-client';
import { createAttemptClient, retryRequest } from './clients.js';
import { waitUntil } from './waitUntil.js';

const ACK_TIMEOUT_MS = 10 * SECOND;
const RECONNECT_DELAY_MS = 200;
const DELIVERY_TIMEOUT_MS = MINUTE;

/** Keeps a socket open as `user`, on any live process. `onSocket` is called with each new socket. */
async function openConnection(run, user, onSocket = () => {}) {
  let socket;
  let reconnectTimer;

  function connect() {
    if (run.signal.aborted) return;
    socket = io(run.cluster.getNextUrl(), {
      transports: ['websocket'],
      forceNew: true,
      reconnection: false,
      auth: async (callback) => callback({ token: (await user.getTokens()).accessToken }),
    });
    socket.on('disconnect', scheduleReconnect).on('connect_error', scheduleReconnect);
    onSocket(socket);
  }

  function close() {
    clearTimeout(reconnectTimer);
    socket.off().close();
  }

  function scheduleReconnect() {
    close();
    run.report.addCount('effects', 'socket reconnections');
    reconnectTimer = setTimeout(connect, RECONNECT_DELAY_MS);
  }

  run.signal.throwIfAborted();
  connect();
  await waitUntil(() => socket.connected, run.signal);
  return { getSocket: () => socket, close };
}

/** Like the app's outbox, uses the socket while it is connected, and HTTP otherwise. */
const sendEvent = (run, user, connection, { name, payload }) =>
  retryRequest(run, name, async () => {
    const socket = connection.getSocket();
    if (!socket.connected) return createAttemptClient(run, user).post(`/events/${name}`, payload);
    const { error } = await socket.timeout(ACK_TIMEOUT_MS).emitWithAck(name, payload);
    return error ?? { status: 200 };
  });

/** Collects the keys that `recipient` receives live, or by the refetch that the app makes on each connection. */
async function openReceiver(run, { recipient, events, getLiveKeys, fetchKeys }) {
  const sentKeys = events.flatMap((event) => event.keys);
  const receivedKeys = new Set();

  const connection = await openConnection(run, recipient, (socket) => {
    let lastIndex = -1;
    socket.onAny((name, payload) => {
      for (const key of getLiveKeys[name]?.(payload) ?? []) {
        const index = sentKeys.indexOf(key);
        if (index <= lastIndex) run.report.addViolation('live event repeated or out of order', key);
        lastIndex = index;
        receivedKeys.add(key);
      }
    });
    socket.on('connect', () =>
      fetchKeys(createAttemptClient(run, recipient).ok).then(
        (keys) => keys.forEach((key) => receivedKeys.add(key)),
        // The reconnection repeats the failed refetch.
        () => socket.close(),
      ),
    );
  });

  return { ...connection, getMissingKeys: () => sentKeys.filter((key) => !receivedKeys.has(key)) };
}

/**
 * Sends `stream.events` in order as `stream.sender`, and checks what `stream.recipient` gets. An event is
 * `{ name, payload, keys }`, where `keys` identify its items. `getLiveKeys[name](payload)` returns the keys in
 * a server event, and `fetchKeys(api)` resolves to all stored keys in order.
 */
export async function sendStream(run, stream) {
  const { sender, recipient, events, fetchKeys } = stream;
  const [connection, receiver] = await Promise.all([openConnection(run, sender), openReceiver(run, stream)]);
  try {
    for (const event of events) {
      const { status } = await sendEvent(run, sender, connection, event);
      if (status !== 200) run.report.addViolation('unexpected status', `${event.name}: ${status}`);
    }

    await waitUntil(() => receiver.getMissingKeys().length === 0, AbortSignal.timeout(DELIVERY_TIMEOUT_MS));
    for (const key of receiver.getMissingKeys())
      run.report.addViolation('acknowledged item not delivered', key);

    const sentKeys = events.flatMap((event) => event.keys);
    const storedKeys = await fetchKeys(recipient.ok);
    if (storedKeys.join() !== sentKeys.join())
      run.report.addViolation('item lost, repeated or reordered', `sent ${sentKeys}; stored ${storedKeys}`);
  } finally {
    connection.close();
    receiver.close();
  }
}
