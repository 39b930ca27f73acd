import 'leaflet/dist/leaflet.css';
import Leaflet from 'leaflet';
import { useEffect, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../context/runtime';
import { colours } from '../../styles/theme';
import { Tappable } from '../Tappable';

const MAX_ZOOM = 19;
const CONTAINER_STYLE = { position: 'absolute', inset: 0, background: 'none' };

/** Renders `pin.view` into a Leaflet marker through a portal, so that no user text is parsed as HTML. */
function PortalMarker({ map, pin: { lat, lng, label, view, raised, onPress } }) {
  const [element] = useState(() => document.createElement('div'));
  const [marker] = useState(() =>
    Leaflet.marker([lat, lng], {
      keyboard: false,
      icon: Leaflet.divIcon({ html: element, className: '', iconSize: [0, 0] }),
    }),
  );

  useEffect(() => {
    Leaflet.DomEvent.disableClickPropagation(element);
    marker.addTo(map);
    return () => {
      marker.remove();
    };
  }, [map, marker, element]);

  useEffect(() => {
    marker.setLatLng([lat, lng]).setZIndexOffset(raised ? 1000 : 0);
  }, [marker, lat, lng, raised]);

  const content = onPress ? (
    <Tappable aria-label={label} onPress={() => onPress()} style={styles.pin}>
      {view}
    </Tappable>
  ) : (
    <View role="img" aria-label={label} style={styles.pin}>
      {view}
    </View>
  );
  return createPortal(content, element);
}

function createMap(container, mapTiles) {
  const map = Leaflet.map(container, {
    zoomSnap: 0.25,
    zoomControl: false,
    attributionControl: false,
    zoomAnimation: false,
    maxZoom: MAX_ZOOM,
  });
  if (!Leaflet.Browser.mobile) Leaflet.control.zoom().addTo(map);
  if (mapTiles) {
    Leaflet.control.attribution({ prefix: false, position: 'topright' }).addTo(map);
    Leaflet.tileLayer(mapTiles.url, { attribution: mapTiles.credit, maxZoom: MAX_ZOOM }).addTo(map);
  }
  return map;
}

export default function MapCanvas({ south, north, west, east, fitKey, lines, pins, onPress, onMove }) {
  const { mapTiles } = useRuntime().services;
  const containerRef = useRef(null);
  const handlersRef = useRef(null);
  const [map, setMap] = useState(null);
  useEffect(() => {
    handlersRef.current = { onPress, onMove };
  });

  useEffect(() => {
    const newMap = createMap(containerRef.current, mapTiles);
    newMap.on('click', ({ latlng: { lat, lng } }) => handlersRef.current.onPress?.({ lat, lng }));
    newMap.on('moveend', () =>
      handlersRef.current.onMove?.({
        zoom: newMap.getZoom(),
        bounds: newMap.getBounds().toBBoxString().split(',').map(Number),
      }),
    );

    // A covered screen has height 0, and Leaflet cannot fit bounds until the container has a size.
    const resizeObserver = new ResizeObserver(([{ contentRect }]) => {
      if (contentRect.height === 0) return;
      newMap.invalidateSize();
      setMap(newMap);
    });
    resizeObserver.observe(containerRef.current);
    return () => {
      resizeObserver.disconnect();
      newMap.remove();
    };
  }, [mapTiles]);

  useEffect(() => {
    map?.fitBounds(
      [
        [south, west],
        [north, east],
      ],
      { padding: [40, 40], animate: false },
    );
  }, [map, south, north, west, east, fitKey]);

  useEffect(() => {
    if (!map) return undefined;
    const polyline = Leaflet.polyline(lines, { color: colours.primary, weight: 5, interactive: false }).addTo(
      map,
    );
    return () => {
      polyline.remove();
    };
  }, [map, lines]);

  return (
    <>
      <div ref={containerRef} style={CONTAINER_STYLE} />
      {map && pins.map((pin) => <PortalMarker key={pin.id} map={map} pin={pin} />)}
    </>
  );
}

const styles = StyleSheet.create({
  pin: { position: 'absolute', width: 'max-content', transform: 'translate(-50%, -50%)' },
});
