import { createContext, use, useEffect, useMemo, useState } from 'react';
import { getRoleKey } from '../config/storageKeys';
import { useRuntime } from './runtime';

const RoleContext = createContext(null);

/** Returns `{ role, switchRole }`. `role` is 'owner' or 'provider', and selects the tabs. */
export const useRole = () => use(RoleContext);

export function RoleProvider({ me, children }) {
  const { storage } = useRuntime().services;
  const [storedRole, setStoredRole] = useState();
  const storageKey = getRoleKey(me.id);
  useEffect(() => {
    storage.getItem(storageKey).then(setStoredRole, () => setStoredRole(null));
  }, [storage, storageKey]);

  const role = me.roles.includes(storedRole) ? storedRole : me.roles[0];
  const value = useMemo(
    () => ({
      role,
      switchRole(nextRole) {
        setStoredRole(nextRole);
        storage.setItem(storageKey, nextRole);
      },
    }),
    [role, storage, storageKey],
  );

  if (storedRole === undefined) return null;
  return <RoleContext value={value}>{children}</RoleContext>;
}
