import { useEffect, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import GoogleMap, { Marker, PROVIDER_GOOGLE, Polyline } from 'react-native-maps';
import { layout } from '../../styles/layout';
import { colours } from '../../styles/theme';

const EDGE_PADDING = { top: 40, right: 40, bottom: 40, left: 40 };
const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };
const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

function PinMarker({ pin: { lat, lng, label, view, raised, onPress } }) {
  const markerRef = useRef(null);

  // Android draws `view` into a bitmap when its size changes, and misses a new colour or a loaded photo.
  useEffect(() => {
    if (Platform.OS === 'android') markerRef.current.redraw();
  }, [lat, lng, label, raised]);

  return (
    <Marker
      ref={markerRef}
      coordinate={toCoordinate({ lat, lng })}
      anchor={CENTRE_ANCHOR}
      zIndex={raised ? 1 : 0}
      accessibilityLabel={label}
      onPress={() => onPress?.()}
    >
      {/* The bitmap takes the size of the first native child, so that child must not be flattened. */}
      <View collapsable={false}>{view}</View>
    </Marker>
  );
}

export default function MapCanvas({ south, north, west, east, fitKey, lines, pins, onPress, onMove }) {
  const map = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [width, setWidth] = useState(0);

  // fitToCoordinates is a no-op before onMapReady and onLayout.
  useEffect(() => {
    if (isReady && width)
      map.current.fitToCoordinates(
        [
          { lat: south, lng: west },
          { lat: north, lng: east },
        ].map(toCoordinate),
        { edgePadding: EDGE_PADDING },
      );
  }, [isReady, width, south, north, west, east, fitKey]);

  function handleRegionChange({ latitude, longitude, latitudeDelta, longitudeDelta }) {
    const bounds = [
      longitude - longitudeDelta / 2,
      latitude - latitudeDelta / 2,
      longitude + longitudeDelta / 2,
      latitude + latitudeDelta / 2,
    ];
    if (width) onMove?.({ zoom: Math.log2((360 * width) / 256 / longitudeDelta), bounds });
  }

  return (
    <GoogleMap
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={layout.fill}
      initialRegion={{
        latitude: (south + north) / 2,
        longitude: (west + east) / 2,
        latitudeDelta: north - south,
        longitudeDelta: east - west,
      }}
      toolbarEnabled={false}
      rotateEnabled={false}
      moveOnMarkerPress={false}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={handleRegionChange}
      onPress={({ nativeEvent: { action, coordinate } }) =>
        action !== 'marker-press' && onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
    >
      {lines.map((line, index) => (
        <Polyline
          key={index}
          coordinates={line.map(toCoordinate)}
          strokeColor={colours.primary}
          strokeWidth={5}
        />
      ))}
      {pins.map((pin) => (
        <PinMarker key={pin.id} pin={pin} />
      ))}
    </GoogleMap>
  );
}
