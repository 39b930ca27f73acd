import { SERVICES } from '@maplehound/rules/words';
import { useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { hasData } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { UnderlinedTabs } from '../../components/UnderlinedTabs';
import { useOfferedServices } from '../../hooks/availability';
import { StayCalendarEditor } from './StayCalendarEditor';
import { WalkHoursEditor } from './WalkHoursEditor';

const TITLE = 'Availability';

const toTabOption = ({ serviceType }) => ({
  value: serviceType,
  label: serviceType === 'walk' ? 'Walks' : SERVICES[serviceType].label,
});

export function AvailabilityScreen({ navigation, route }) {
  const servicesQuery = useOfferedServices();
  // Held here, so that unsaved walking hours survive a switch to another service.
  const [walkDraft, setWalkDraft] = useState(null);
  if (!hasData(servicesQuery)) return <Screen title={TITLE} query={servicesQuery} />;

  const options = servicesQuery.data.map(toTabOption);
  if (options.length === 0) {
    return (
      <Screen title={TITLE} query={servicesQuery}>
        <EmptyState
          icon="calendar-month-outline"
          title="No services yet"
          text="Choose the care that you offer, then come back to open your dates."
          action={{ label: 'Choose services', onPress: () => navigation.navigate('Application') }}
        />
      </Screen>
    );
  }

  const serviceType = (options.find(({ value }) => value === route.params?.serviceType) ?? options[0]).value;
  const header = options.length > 1 && (
    <UnderlinedTabs
      options={options}
      value={serviceType}
      onChange={(value) => navigation.setParams({ serviceType: value })}
    />
  );
  return serviceType === 'walk' ? (
    <WalkHoursEditor title={TITLE} header={header} draft={walkDraft} setDraft={setWalkDraft} />
  ) : (
    <StayCalendarEditor key={serviceType} title={TITLE} header={header} serviceType={serviceType} />
  );
}
