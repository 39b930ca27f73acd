import { useIsRestoring } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Button } from '../components/Button';
import { QueryState } from '../components/QueryState';
import { Screen } from '../components/Screen';
import { RoleProvider } from '../context/RoleProvider';
import { useRuntime } from '../context/runtime';
import { useMeQuery } from '../hooks/account';
import { useHideSplashScreen } from '../hooks/useHideSplashScreen';
import { useOfflinePrefetch } from '../hooks/useOfflinePrefetch';
import { AccountSetupScreen } from '../screens/account/AccountSetupScreen';
import { useConfirmSignOut } from '../screens/settings/useConfirmSignOut';
import { AppNavigator } from './AppNavigator';
import { resetBrowserPath } from './resetBrowserPath';

function LoadedAccount() {
  useHideSplashScreen();
  useOfflinePrefetch();
  return <AppNavigator />;
}

/** Loads the account, then renders the account setup for a user with no role, or else the navigator. */
export function SignedIn() {
  const { session } = useRuntime();
  const confirmSignOut = useConfirmSignOut();
  const meQuery = useMeQuery();
  const me = meQuery.data;
  const hasRole = me?.roles.length > 0;
  useHideSplashScreen(!useIsRestoring() && !hasRole);
  // The next user must not start on this user's last screen.
  useEffect(() => session.state.subscribe(resetBrowserPath), [session]);

  if (!me) {
    const hasFailed = meQuery.isError || meQuery.isPaused;
    return (
      <Screen>
        <QueryState query={meQuery} />
        {hasFailed && <Button kind="plain" label="Sign out" onPress={confirmSignOut} />}
      </Screen>
    );
  }
  if (!hasRole) return <AccountSetupScreen />;
  return (
    <RoleProvider me={me}>
      <LoadedAccount />
    </RoleProvider>
  );
}
