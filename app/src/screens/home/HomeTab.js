import { useRole } from '../../context/RoleProvider';
import { OwnerHome } from './OwnerHome';
import { ProviderHome } from './ProviderHome';

export function HomeTab() {
  const { role } = useRole();
  return role === 'owner' ? <OwnerHome /> : <ProviderHome />;
}
