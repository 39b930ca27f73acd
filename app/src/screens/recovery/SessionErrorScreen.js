import { useRuntime } from '../../context/runtime';
import { RecoveryLayout } from './RecoveryLayout';

/** Shown while the secure store cannot be read. The read is also retried on each return to the foreground. */
export function SessionErrorScreen() {
  const { session, restoreSession } = useRuntime();
  return (
    <RecoveryLayout
      title="We couldn’t open your account"
      text="This device didn’t let us read your saved sign-in."
      onRetry={restoreSession}
      lastResort={{
        hint: 'Still not working? Anything waiting to be sent is kept while you sign in again.',
        label: 'Sign in again',
        onPress: session.clearTokens,
      }}
    />
  );
}
