import { useState } from 'react';
import { Screen } from '../../components/Screen';
import { Strip } from '../../components/Strip';
import { useRole } from '../../context/RoleProvider';
import { useApprovalStatus } from '../../hooks/applications';
import { ApplicationScreen } from '../application/ApplicationScreen';
import { SuspensionNotice } from '../application/SuspensionNotice';
import { OwnerHome } from './OwnerHome';
import { ProviderHome } from './ProviderHome';

const ApprovalNotice = ({ onDismiss }) => (
  <Strip tone="good" actions={[{ label: 'Dismiss', onPress: onDismiss }]}>
    Approved! Your profile is live.
  </Strip>
);

function ProviderHomeTab() {
  const approvalQuery = useApprovalStatus();
  const status = approvalQuery.data?.status;
  const [wasPending, setWasPending] = useState(false);
  if (status === 'pending' && !wasPending) setWasPending(true);

  if (!status) return <Screen query={approvalQuery} />;
  if (status === 'approved')
    return <ProviderHome notice={wasPending && <ApprovalNotice onDismiss={() => setWasPending(false)} />} />;
  if (status === 'suspended') return <ProviderHome notice={<SuspensionNotice />} />;
  return <ApplicationScreen />;
}

export function HomeTab() {
  const { role } = useRole();
  return role === 'owner' ? <OwnerHome /> : <ProviderHomeTab />;
}
