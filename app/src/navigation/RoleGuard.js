import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { useMe } from '../hooks/account';
import { useOpenTab } from './useOpenTab';

/** Renders `children`, unless `role` is set and the account lacks it. Only a link can open such a screen. */
export function RoleGuard({ role, children }) {
  const { roles } = useMe();
  const openTab = useOpenTab();
  if (!role || roles.includes(role)) return children;
  return (
    <Screen title="Maplehound">
      <EmptyState
        icon="account-switch-outline"
        title={`This is for ${role}s`}
        text="You can add that role to your account in Settings."
        action={{ label: 'Open Settings', onPress: () => openTab('More') }}
      />
    </Screen>
  );
}
