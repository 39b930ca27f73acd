import { Button } from '../components/Button';
import { QueryState } from '../components/QueryState';
import { Screen } from '../components/Screen';
import { RoleProvider } from '../context/RoleProvider';
import { useRuntime } from '../context/runtime';
import { useMeQuery } from '../hooks/account';
import { AccountSetupScreen } from '../screens/account/AccountSetupScreen';
import { AppNavigator } from './AppNavigator';

/** Loads the account, then renders the account setup for a user with no role, or else the navigator. */
export function SignedIn() {
  const { signOut } = useRuntime();
  const meQuery = useMeQuery();
  const me = meQuery.data;

  if (!me) {
    const hasFailed = meQuery.isError || meQuery.isPaused;
    return (
      <Screen>
        <QueryState query={meQuery} />
        {hasFailed && <Button kind="plain" label="Sign out" onPress={signOut} />}
      </Screen>
    );
  }
  if (me.roles.length === 0) return <AccountSetupScreen />;
  return (
    <RoleProvider me={me}>
      <AppNavigator />
    </RoleProvider>
  );
}
