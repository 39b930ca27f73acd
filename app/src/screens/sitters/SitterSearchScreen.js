import { STAY_SERVICES } from '@maplehound/rules/bookingStates';
import { SERVICES } from '@maplehound/rules/words';
import { useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { UnderlinedTabs } from '../../components/UnderlinedTabs';
import { useSitterSearch } from '../../hooks/sitters';
import { SitterTile } from './SitterTile';

const SERVICE_OPTIONS = STAY_SERVICES.map((value) => ({ value, label: SERVICES[value].label }));

export function SitterSearchScreen({ navigation }) {
  const [serviceType, setServiceType] = useState('boarding');
  const searchQuery = useSitterSearch({ serviceType });
  return (
    <Screen
      title="Find a sitter"
      scroll={false}
      query={searchQuery}
      header={<UnderlinedTabs options={SERVICE_OPTIONS} value={serviceType} onChange={setServiceType} />}
    >
      <PagedList
        query={searchQuery}
        renderRow={(sitter) => (
          <SitterTile
            sitter={sitter}
            serviceType={serviceType}
            onPress={() => navigation.navigate('Sitter', { id: sitter.id, serviceType })}
          />
        )}
        empty={
          <EmptyState icon="home-search-outline" title="No sitters nearby" text="Try the other service." />
        }
      />
    </Screen>
  );
}
