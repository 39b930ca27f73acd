import { moveBy } from '@maplehound/rules/geo';
import { Suspense, lazy } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../context/runtime';
import { colours } from '../../styles/theme';

const MapCanvas = lazy(() => import('./MapCanvas'));

/** False in a phone build with no Google Maps key. StreetMap then renders nothing, and screens must still work. */
export const useIsMapAvailable = () => useRuntime().services.isMapAvailable;

/**
 * Renders react-native-maps on phones and Leaflet in browsers. Positions are `{ lat, lng }`.
 * - `fitTo`: positions that define the viewport. The map moves only when their bounds or `fitKey` change.
 * - `lines`: lists of positions.
 * - `pins`: `{ id, lat, lng, label, view, onPress?, raised? }`, where `view` is an element centred on the position.
 * - `onPress(position)` and `onMove({ zoom, bounds: [west, south, east, north] })`.
 */
export function StreetMap({ label, style, fitTo, lines = [], pins = [], ...props }) {
  const isMapAvailable = useIsMapAvailable();
  if (!isMapAvailable) return null;
  return (
    <View role="region" aria-label={label} style={[styles.map, style]}>
      <Suspense>
        <MapCanvas {...getBounds(fitTo)} lines={lines} pins={pins} {...props} />
      </Suspense>
    </View>
  );
}

/** Returns a `fitTo` that shows the circle of `radiusM` around `centre`. */
export const getCircleCorners = (centre, radiusM) => [
  moveBy(centre, -radiusM, -radiusM),
  moveBy(centre, radiusM, radiusM),
];

// About 150 m. It limits the zoom when `fitTo` has a single position.
const MIN_HALF_SPAN_DEGREES = 0.0014;

function getBounds(positions) {
  const getRange = (values) => {
    const [low, high] = [Math.min(...values), Math.max(...values)];
    const middle = (low + high) / 2;
    return [Math.min(low, middle - MIN_HALF_SPAN_DEGREES), Math.max(high, middle + MIN_HALF_SPAN_DEGREES)];
  };
  const [[south, north], [west, east]] = [
    getRange(positions.map(({ lat }) => lat)),
    getRange(positions.map(({ lng }) => lng)),
  ];
  return { south, north, west, east };
}

const styles = StyleSheet.create({ map: { overflow: 'hidden', backgroundColor: colours.stone } });
