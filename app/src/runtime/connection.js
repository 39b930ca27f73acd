import NetInfo from '@react-native-community/netinfo';
import { SECOND } from '@maplehound/rules/time';
import { createStore } from '../utils/store';

const OFFLINE_POLL_INTERVAL_MS = 3 * SECOND;

/** `isOnline` is whether our own server responds. A NetInfo change only triggers a check. */
export function createConnection({ apiUrl, pingServer }) {
  const isOnline = createStore(true);
  let pendingPing = null;

  async function checkOnline() {
    // The HTTP client writes every request's outcome to `isOnline`, so the ping's own error is redundant.
    pendingPing ??= pingServer().catch(() => {});
    await pendingPing;
    pendingPing = null;
    return isOnline.get();
  }

  function startMonitoring() {
    // NetInfo's default reachabilityUrl is a Google address.
    NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityShouldRun: () => false });
    const unsubscribe = NetInfo.addEventListener(checkOnline);
    const timer = setInterval(() => {
      if (!isOnline.get()) checkOnline();
    }, OFFLINE_POLL_INTERVAL_MS);
    return () => {
      unsubscribe();
      clearInterval(timer);
    };
  }

  return { isOnline, checkOnline, startMonitoring };
}
