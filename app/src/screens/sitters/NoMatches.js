import { EmptyState } from '../../components/EmptyState';
import { getWidening } from './searchFilters';

export function NoMatches({ filters, onChangeFilters }) {
  const { changes, description } = getWidening(filters);
  return (
    <EmptyState
      icon="home-search-outline"
      title="No sitters match; widen filters"
      text={description}
      action={{ label: 'Widen filters', onPress: () => onChangeFilters(changes) }}
    />
  );
}
