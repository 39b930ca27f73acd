import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useRole } from '../context/RoleProvider';
import { useMe } from '../hooks/account';
import { TAB_ROUTES } from './tabRoutes';

/**
 * Switches role if the app was launched by a link to a tab of the account's other role. `tabsRoute` is the
 * stack's 'Tabs' route. Returns whether that switch is pending.
 */
export function useLinkedTabRole(tabsRoute) {
  const { roles } = useMe();
  const { role, switchRole } = useRole();
  const [pendingRole, setPendingRole] = useState(() => {
    const { labels } = TAB_ROUTES[getFocusedRouteNameFromRoute(tabsRoute) ?? 'Home'];
    return role in labels ? undefined : roles.find((candidate) => candidate in labels);
  });
  useEffect(() => {
    if (!pendingRole) return;
    switchRole(pendingRole);
    setPendingRole(undefined);
  }, [pendingRole, switchRole]);
  return Boolean(pendingRole);
}
