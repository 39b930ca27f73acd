import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../context/runtime';
import { useShowToast } from '../../context/ToastHost';
import { layout } from '../../styles/layout';
import { OptionMenu } from './OptionMenu';
import { NO_POSITION } from './searchFilters';

const SORT_OPTIONS = {
  distance: { title: 'Nearest first', icon: 'map-marker-distance' },
  rating: { title: 'Top rated first', icon: 'star-outline' },
};

// About 100 m. The server needs no more precision than that.
const roundDegrees = (degrees) => Number(degrees.toFixed(3));

/** The menus for the search's centre and sort order. */
export function SearchToolbar({ filters, onChange }) {
  const { location } = useRuntime().services;
  const showToast = useShowToast();
  const [isLocating, setIsLocating] = useState(false);
  const hasPosition = filters.lat !== undefined;
  const centreOptions = {
    city: { title: filters.city, detail: 'Distances from the city centre', icon: 'city-variant-outline' },
    device: { title: 'Use my location', detail: 'Distances from where you are now', icon: 'crosshairs-gps' },
  };

  async function centreOnDevice() {
    setIsLocating(true);
    const fix = await location.getCurrentFix();
    setIsLocating(false);
    if (fix) onChange({ lat: roundDegrees(fix.lat), lng: roundDegrees(fix.lng) });
    else showToast('We couldn’t find you. Allow location for Maplehound, then try again.');
  }

  return (
    <View style={[layout.spread, styles.toolbar]}>
      <OptionMenu
        title="Search near"
        label={isLocating ? 'Finding you…' : `Sitters near ${hasPosition ? 'you' : filters.city}`}
        options={centreOptions}
        value={hasPosition ? 'device' : 'city'}
        disabled={isLocating}
        onSelect={(centre) => (centre === 'device' ? centreOnDevice() : onChange(NO_POSITION))}
      />
      <OptionMenu
        title="Sort by"
        label={SORT_OPTIONS[filters.sort].title}
        options={SORT_OPTIONS}
        value={filters.sort}
        onSelect={(sort) => onChange({ sort })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ toolbar: { rowGap: 0 } });
