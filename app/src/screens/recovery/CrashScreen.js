import { useRuntime } from '../../context/runtime';
import { resetBrowserPath } from '../../navigation/resetBrowserPath';
import { RecoveryLayout } from './RecoveryLayout';

/** Clearing the cache is a separate action, because an offline walker needs the cache to finish a walk. */
export function CrashScreen({ onRetry }) {
  const { session, removeQueryCache } = useRuntime();

  function restartApp() {
    resetBrowserPath();
    onRetry();
  }

  return (
    <RecoveryLayout
      title="Something went wrong"
      text="Your bookings are safe, and anything waiting to be sent is still on this device."
      onRetry={restartApp}
      lastResort={{
        hint: 'Still not working? Replace the details saved for offline use. You’ll need a connection.',
        label: 'Download a fresh copy',
        onPress: () => removeQueryCache(session.state.get().userId).finally(restartApp),
      }}
    />
  );
}
