import { listOf } from '@maplehound/rules/format';
import { IconBadge } from '../../components/IconBadge';
import { LinkRow } from '../../components/LinkRow';
import { RowGroup } from '../../components/RowGroup';
import { useOfferedServices } from '../../hooks/availability';
import { useBankSetupPage, useNeedsBankSetup } from '../../hooks/payouts';
import { useOpenTab } from '../../navigation/useOpenTab';

/** The steps that a provider has left. Each row disappears once its step is done. */
export function ProviderSetupList() {
  const { data: services = [] } = useOfferedServices();
  const needsBankSetup = useNeedsBankSetup();
  const { openPage } = useBankSetupPage();
  const openTab = useOpenTab();
  const unavailableTypes = services
    .filter(({ hasAvailability }) => !hasAvailability)
    .map(({ serviceType }) => serviceType);
  const unavailableStayTypes = unavailableTypes.filter((serviceType) => serviceType !== 'walk');

  return (
    <RowGroup title="Get ready for jobs">
      {unavailableStayTypes.length > 0 && (
        <LinkRow
          leading={<IconBadge square icon="calendar-month-outline" />}
          label="Open your dates"
          detail={`So owners can request ${listOf(unavailableStayTypes)}`}
          onPress={() => openTab('Availability', { serviceType: unavailableStayTypes[0] })}
        />
      )}
      {unavailableTypes.includes('walk') && (
        <LinkRow
          leading={<IconBadge square icon="dog-side" tone="maple" />}
          label="Set your walking hours"
          detail="So we can match you with walks"
          onPress={() => openTab('Availability', { serviceType: 'walk' })}
        />
      )}
      {needsBankSetup && (
        <LinkRow
          leading={<IconBadge square icon="bank-outline" tone="info" />}
          label="Set up your bank"
          detail="So we can pay you after each job"
          onPress={openPage}
        />
      )}
    </RowGroup>
  );
}
