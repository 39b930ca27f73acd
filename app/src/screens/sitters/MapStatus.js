import { MAX_MAP_PINS } from '@maplehound/rules/schemas/search';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { QueryState } from '../../components/QueryState';
import { Strip } from '../../components/Strip';
import { useIsWide } from '../../hooks/device';
import { NoMatches } from './NoMatches';

/** The note over the map: what the pins mean, or the loading, offline, error or empty state of `pinsQuery`. */
export function MapStatus({ pinsQuery, filters, onChangeFilters }) {
  const isBesideList = useIsWide();
  const data = pinsQuery.isPlaceholderData ? undefined : pinsQuery.data;

  if (!data && pinsQuery.isFetching) return <Strip icon="magnify">Finding sitters…</Strip>;
  if (data?.items.length > 0)
    return (
      <Strip icon="map-marker-radius-outline">
        {data.isTruncated ? `The nearest ${MAX_MAP_PINS} sitters. ` : ''}Pins show the area, not the address.
      </Strip>
    );
  // The list already shows the empty state.
  if (data && isBesideList) return null;
  return (
    <Card style={styles.card}>
      <QueryState query={{ ...pinsQuery, data }}>
        {() => <NoMatches filters={filters} onChangeFilters={onChangeFilters} />}
      </QueryState>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 0 } });
