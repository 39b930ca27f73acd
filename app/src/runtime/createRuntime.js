import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState, Linking } from 'react-native';
import { deleteMe, refreshTokens, revokeSession } from '../api/account';
import { createHttp, pingServer } from '../api/http';
import { getQueryCacheKey, getRoleKey } from '../config/storageKeys';
import { createBatchSender } from '../outbox/batchSender';
import { createOutbox } from '../outbox/outbox';
import { createTracker } from '../tracking/tracker';
import { createStore } from '../utils/store';
import { createAccessCache } from './accessCache';
import { createConnection } from './connection';
import { createServerClock } from './serverClock';
import { createSession } from './session';
import { createSocketClient } from './socketClient';

// A locked keychain throws. The read is retried when the app next enters the foreground.
const ignoreKeychainError = () => {};

/** Creates the modules that live outside React, because the location task runs with no screen mounted. */
export function createRuntime(services) {
  const { apiUrl, storage, secureStore, photoStore, location, clearImageCache } = services;
  const removeQueryCache = (userId) => storage.removeItem(getQueryCacheKey(userId));
  const hasSessionReadFailed = createStore(false);
  const clock = createServerClock(storage);
  const accessCache = createAccessCache({ secureStore, clock });
  const connection = createConnection({ apiUrl, pingServer: () => pingServer(http) });
  const session = createSession({
    secureStore,
    fetchTokens: (refreshToken) => refreshTokens(http, refreshToken),
    onCleared: (userId) =>
      Promise.all([
        removeQueryCache(userId),
        storage.removeItem(getRoleKey(userId)),
        accessCache.clearEntries(),
        clearImageCache(),
      ]),
  });
  const http = createHttp({ apiUrl, adapter: services.httpAdapter, session, connection, clock });
  const socket = createSocketClient({ apiUrl, openSocket: services.openSocket, session });

  const outboxes = new Map();
  function getOutbox(userId) {
    if (!outboxes.has(userId)) {
      const sendBatch = createBatchSender({ userId, http, socket, photoStore });
      outboxes.set(userId, createOutbox({ userId, storage, photoStore, sendBatch }));
    }
    return outboxes.get(userId);
  }
  const tracker = createTracker({ location, storage, clock, getOutbox, accessCache });

  function flushOutbox() {
    const { userId } = session.state.get();
    if (userId) getOutbox(userId).flush();
  }

  function handleSessionChange() {
    const { userId } = session.state.get();
    socket.setUser(userId);
    tracker.restoreTracking(userId);
    flushOutbox();
  }

  function restoreSession() {
    session.getTokens().then(handleSessionChange, () => hasSessionReadFailed.set(true));
  }

  function handleForeground() {
    restoreSession();
    // The OS closes the socket in the background, where the reconnect timer is paused.
    socket.reconnectNow();
    accessCache.removeExpired().catch(ignoreKeychainError);
  }

  function handleSocketConnect() {
    connection.isOnline.set(true);
    flushOutbox();
  }

  function handleOnlineChange(isOnline) {
    onlineManager.setOnline(isOnline);
    if (!isOnline) return;
    socket.reconnectNow();
    flushOutbox();
  }

  let isLaunchUrlConsumed = false;

  /** The OS keeps returning the launch URL, which must not reopen after a change of user or a crash. */
  function consumeLaunchUrl() {
    if (isLaunchUrlConsumed) return null;
    isLaunchUrlConsumed = true;
    return Linking.getInitialURL();
  }

  /** Starts the listeners that only a mounted UI needs. Returns a cleanup function. */
  function startListeners() {
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') handleForeground();
    });
    const cleanups = [
      () => appStateSubscription.remove(),
      connection.startMonitoring(),
      session.state.subscribe(handleSessionChange),
      socket.on('connect', handleSocketConnect),
      socket.on('disconnect', connection.checkOnline),
      connection.isOnline.subscribe(handleOnlineChange),
      () => socket.setUser(null),
    ];
    // Removes react-query's navigator.onLine listener, which would override `connection.isOnline`.
    onlineManager.setEventListener(() => {});
    onlineManager.setOnline(connection.isOnline.get());
    handleForeground();
    return () => {
      cleanups.forEach((cleanup) => cleanup());
      // Android can mount the UI again in the same process, from another link.
      isLaunchUrlConsumed = false;
    };
  }

  /** Erases everything of `userId` on the device. An expired session differs: it keeps its outbox and walk. */
  async function eraseLocalAccount(userId) {
    await tracker.discardWalk();
    await getOutbox(userId).clearItems();
    await session.clearTokens();
  }

  async function signOut() {
    const { userId } = session.state.get();
    // Closed first. Otherwise the server closes it too, and the socket reconnects with a revoked token.
    socket.setUser(null);
    // Offline, the server cannot revoke the tokens. They are still erased from the device.
    await revokeSession(http).catch(() => {});
    await eraseLocalAccount(userId);
  }

  async function deleteAccount() {
    const { userId } = session.state.get();
    socket.setUser(null);
    try {
      await deleteMe(http);
    } catch (error) {
      socket.setUser(session.state.get().userId);
      throw error;
    }
    await eraseLocalAccount(userId);
  }

  return {
    services,
    clock,
    connection,
    session,
    http,
    socket,
    getOutbox,
    tracker,
    accessCache,
    hasSessionReadFailed,
    consumeLaunchUrl,
    startListeners,
    restoreSession,
    removeQueryCache,
    deleteAccount,
    signOut,
  };
}
