import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { LinkRow } from '../../components/LinkRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { useRole } from '../../context/RoleProvider';
import { useApprovalStatus } from '../../hooks/applications';
import { useOpenTab } from '../../navigation/useOpenTab';
import { ApprovalCard } from './ApprovalCard';
import { LISTING_SECTIONS } from './listingSections';
import { OnboardingIntro } from './OnboardingIntro';

/** Shows the onboarding intro for a draft. For any other status, shows that status and the ways to edit. */
export function ApplicationScreen() {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { role } = useRole();
  const approvalQuery = useApprovalStatus();
  const approval = approvalQuery.data;

  if (!approval) return <Screen title="Your application" query={approvalQuery} />;
  const { status, hasDraft } = approval;
  if (status === 'draft') return <OnboardingIntro hasDraft={hasDraft} />;

  return (
    <Screen
      title={['approved', 'suspended'].includes(status) ? 'Your listing' : 'Your application'}
      query={approvalQuery}
    >
      <ApprovalCard approval={approval}>
        {status === 'approved' && role === 'provider' && (
          <Button kind="outlined" label="Set your availability" onPress={() => openTab('Availability')} />
        )}
        {status === 'rejected' && (
          <Button label="Edit and resubmit" onPress={() => navigation.navigate('ApplicationWizard')} />
        )}
        {['rejected', 'suspended'].includes(status) && (
          <Button kind="outlined" label="Contact support" onPress={() => navigation.navigate('NewTicket')} />
        )}
      </ApprovalCard>
      {status !== 'rejected' && (
        <RowGroup title="Make changes">
          {LISTING_SECTIONS.map(({ id, icon, title, detail }) => (
            <LinkRow
              key={id}
              icon={icon}
              label={title}
              detail={detail}
              onPress={() => navigation.navigate('ListingEditor', { id })}
            />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}
