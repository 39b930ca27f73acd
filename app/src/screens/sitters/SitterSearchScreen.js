import { useIsFocused } from '@react-navigation/native';
import { Suspense, lazy, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '../../components/CountBadge';
import { IconButton } from '../../components/IconButton';
import { useIsMapAvailable } from '../../components/map/StreetMap';
import { Screen } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { useIsWide } from '../../hooks/device';
import { useSitterSearch } from '../../hooks/sitters';
import { layout } from '../../styles/layout';
import { colours } from '../../styles/theme';
import { toSelectionParams } from '../requests/staySelection';
import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';
import { countPreferences } from './searchFilters';
import { SearchResults } from './SearchResults';
import { useSearchFilters } from './useSearchFilters';

// Loaded lazily, to keep supercluster out of the initial web bundle.
const SitterMap = lazy(() => import('./SitterMap'));

export function SitterSearchScreen({ navigation }) {
  const { filters, updateFilters, today } = useSearchFilters();
  const searchQuery = useSitterSearch(filters, { enabled: useIsFocused() });
  const [sheetName, setSheetName] = useState(null);
  const [isMapSelected, setIsMapSelected] = useState(false);
  const isWide = useIsWide();
  const isMapAvailable = useIsMapAvailable();
  const isMapVisible = isMapAvailable && (isWide || isMapSelected);
  // The map covers the list instead of replacing it, so that the list keeps its scroll offset.
  const isListCovered = isMapVisible && !isWide;

  const openSitter = (id) => navigation.navigate('Sitter', { id, ...toSelectionParams(filters) });

  const actions = (
    <>
      <View>
        <IconButton icon="tune-variant" label="Filters" onPress={() => setSheetName('all')} />
        <CountBadge count={countPreferences(filters)} style={styles.badge} />
      </View>
      {isMapAvailable && !isWide && (
        <IconButton
          icon={isMapSelected ? 'format-list-bulleted' : 'map-outline'}
          label={isMapSelected ? 'Show list' : 'Show map'}
          onPress={() => setIsMapSelected(!isMapSelected)}
        />
      )}
    </>
  );
  const resultProps = { filters, onChangeFilters: updateFilters, onOpenSitter: openSitter };

  return (
    <Screen
      title="Find a sitter"
      scroll={false}
      fullWidth={isMapVisible}
      query={searchQuery}
      actions={actions}
      header={<FilterChips filters={filters} onChange={updateFilters} onOpenSheet={setSheetName} />}
    >
      <View style={styles.panes}>
        <View
          inert={isListCovered}
          aria-hidden={isListCovered}
          style={isMapVisible && isWide ? styles.listBesideMap : layout.fill}
        >
          <SearchResults {...resultProps} query={searchQuery} />
        </View>
        {isMapVisible && (
          <View style={[styles.map, isWide ? layout.fill : StyleSheet.absoluteFill]}>
            <Suspense fallback={<Spinner style={layout.fill} />}>
              <SitterMap {...resultProps} listedSitters={searchQuery.data} />
            </Suspense>
          </View>
        )}
      </View>
      {sheetName && (
        <FilterSheet
          name={sheetName}
          filters={filters}
          today={today}
          onApply={updateFilters}
          onClose={() => setSheetName(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  listBesideMap: { width: '55%', maxWidth: 410 },
  badge: { position: 'absolute', right: -2, backgroundColor: colours.primary, pointerEvents: 'none' },
  map: { backgroundColor: colours.stone },
});
