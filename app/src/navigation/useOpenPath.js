import { useLinkTo } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useRole } from '../context/RoleProvider';

/** Returns `openPath(path, role?)`, which switches to `role` and then opens the screen at the link `path`. */
export function useOpenPath() {
  const linkTo = useLinkTo();
  const { switchRole } = useRole();
  const [pendingPath, setPendingPath] = useState(null);

  // Navigation waits for the render that follows the switch, because each role registers its own tabs.
  useEffect(() => {
    if (pendingPath === null) return;
    setPendingPath(null);
    linkTo(pendingPath);
  }, [pendingPath, linkTo]);

  return function openPath(path, role) {
    if (role) switchRole(role);
    setPendingPath(path);
  };
}
