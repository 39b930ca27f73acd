import { formatRate } from '@maplehound/rules/format';
import { SERVICES } from '@maplehound/rules/words';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Supercluster from 'supercluster';
import { StreetMap, getCircleCorners } from '../../components/map/StreetMap';
import { useCity } from '../../hooks/account';
import { useSitterPins } from '../../hooks/sitters';
import { layout } from '../../styles/layout';
import { space } from '../../styles/theme';
import { MapPin } from './MapPin';
import { MapStatus } from './MapStatus';
import { PinCard } from './PinCard';

// An `extent` of 256 makes `radius` a number of screen points. Above `maxZoom` no pins are clustered.
const CLUSTER_OPTIONS = { extent: 256, radius: 60, maxZoom: 15 };
const NO_PINS = [];
// Used until the map reports its first viewport.
const INITIAL_VIEWPORT = { bounds: [-180, -85, 180, 85], zoom: 11 };

const toFeature = (pin) => ({
  type: 'Feature',
  properties: pin,
  geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
});

/** Returns the positions that the map shows for a new search, or null while the centre is unknown. */
function getSearchExtent(sitterPins, centre, radiusKm) {
  if (!centre) return null;
  return sitterPins.length > 0 ? [centre, ...sitterPins] : getCircleCorners(centre, radiusKm * 1000);
}

/** The map of a search. `listedSitters`, the loaded list results, fill a pin's card without a request. */
export default function SitterMap({ filters, listedSitters, onChangeFilters, onOpenSitter }) {
  // The previous search's pins are hidden while new ones load. They are kept so that the map moves only once.
  const pinsQuery = useSitterPins(filters, { enabled: useIsFocused(), placeholderData: keepPreviousData });
  const city = useCity(filters.city);
  const [viewport, setViewport] = useState(INITIAL_VIEWPORT);
  const [selectedId, setSelectedId] = useState(null);
  const [pressedCluster, setPressedCluster] = useState(null);

  const sitterPins = pinsQuery.data?.items ?? NO_PINS;
  const clusterIndex = useMemo(
    () => new Supercluster(CLUSTER_OPTIONS).load(sitterPins.map(toFeature)),
    [sitterPins],
  );
  const selectedPin = !pinsQuery.isPlaceholderData && sitterPins.find(({ id }) => id === selectedId);
  const extent =
    pressedCluster?.clusterIndex === clusterIndex
      ? pressedCluster.positions
      : getSearchExtent(sitterPins, filters.lat === undefined ? city : filters, filters.radiusKm);

  function zoomToCluster(clusterId) {
    const positions = clusterIndex.getLeaves(clusterId, Infinity).map(({ properties }) => properties);
    setPressedCluster({ clusterIndex, positions });
    setSelectedId(null);
  }

  function toClusterMarker({ id, geometry, properties: { point_count: sitterCount } }) {
    const [lng, lat] = geometry.coordinates;
    return {
      id: `cluster-${id}`,
      lat,
      lng,
      label: `${sitterCount} sitters, zoom in`,
      view: <MapPin isCluster label={sitterCount} />,
      onPress: () => zoomToCluster(id),
    };
  }

  const toSitterMarker = ({ id, lat, lng, rateCents }) => ({
    id,
    lat,
    lng,
    label: `Sitter at ${formatRate(rateCents)} a ${SERVICES[filters.serviceType].unit}`,
    view: <MapPin isSelected={id === selectedId} label={formatRate(rateCents)} />,
    raised: id === selectedId,
    onPress: () => setSelectedId(id),
  });

  const features = pinsQuery.isPlaceholderData
    ? []
    : clusterIndex.getClusters(viewport.bounds, Math.round(viewport.zoom));
  const markers = features.map((feature) =>
    feature.properties.cluster ? toClusterMarker(feature) : toSitterMarker(feature.properties),
  );

  return (
    <>
      {extent && (
        <StreetMap
          label="Map of sitters"
          fitTo={extent}
          fitKey={pressedCluster}
          pins={markers}
          onMove={setViewport}
          onPress={() => setSelectedId(null)}
          style={layout.fill}
        />
      )}
      <View style={styles.overlay}>
        {selectedPin ? (
          <PinCard
            pin={selectedPin}
            listedSitter={listedSitters?.find(({ id }) => id === selectedId)}
            serviceType={filters.serviceType}
            onPress={() => onOpenSitter(selectedId)}
          />
        ) : (
          <MapStatus pinsQuery={pinsQuery} filters={filters} onChangeFilters={onChangeFilters} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    // Leaves the map provider's logo visible.
    bottom: 32,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    paddingHorizontal: space.l,
    pointerEvents: 'box-none',
  },
});
