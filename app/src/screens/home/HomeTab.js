import { Screen } from '../../components/Screen';
import { useRole } from '../../context/RoleProvider';
import { useApprovalStatus } from '../../hooks/applications';
import { ApplicationScreen } from '../application/ApplicationScreen';
import { SuspensionNotice } from '../application/SuspensionNotice';
import { OwnerHome } from './OwnerHome';
import { ProviderHome } from './ProviderHome';

function ProviderHomeTab() {
  const approvalQuery = useApprovalStatus();
  const status = approvalQuery.data?.status;
  if (!status) return <Screen query={approvalQuery} />;
  if (status === 'approved') return <ProviderHome />;
  if (status === 'suspended') return <ProviderHome notice={<SuspensionNotice />} />;
  return <ApplicationScreen />;
}

export function HomeTab() {
  const { role } = useRole();
  return role === 'owner' ? <OwnerHome /> : <ProviderHomeTab />;
}
