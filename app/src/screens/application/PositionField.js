import { formatDistance } from '@maplehound/rules/format';
import { metresBetween } from '@maplehound/rules/geo';
import { getPositionError } from '@maplehound/rules/schemas/application';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { IconText } from '../../components/IconText';
import { StreetMap, getCircleCorners, useIsMapAvailable } from '../../components/map/StreetMap';
import { Strip } from '../../components/Strip';
import { useRuntime } from '../../context/runtime';
import { radii } from '../../styles/theme';
import { SectionHeading } from './SectionHeading';

const CITY_VIEWPORT_M = 4000;
const HOME_VIEWPORT_M = 400;

const toPin = (position) => ({
  ...position,
  id: 'home',
  label: 'Your home',
  view: <IconBadge icon="home" tone="solid" size={36} />,
});

/** Sets `position` from the device or a tap on the map. If the device has no fix, it offers the city centre. */
export function PositionField({ form, city }) {
  const { location } = useRuntime().services;
  const isMapAvailable = useIsMapAvailable();
  const { field, fieldState } = useController({ control: form.control, name: 'position' });
  const position = field.value;
  const distanceError = position && getPositionError(position, city);
  const errorMessage = distanceError ?? fieldState.error?.message;
  // Separate from `position`, so that a tap moves the pin and not the map.
  const [viewport, setViewport] = useState(
    position && !distanceError
      ? getCircleCorners(position, HOME_VIEWPORT_M)
      : getCircleCorners(city, CITY_VIEWPORT_M),
  );
  const [locationStatus, setLocationStatus] = useState('idle');

  function changePosition({ lat, lng }) {
    field.onChange({ lat, lng });
    setLocationStatus('idle');
  }

  async function locateDevice() {
    setLocationStatus('pending');
    const fix = await location.getCurrentFix();
    if (!fix) return setLocationStatus('failed');
    changePosition(fix);
    setViewport(getCircleCorners(fix, HOME_VIEWPORT_M));
  }

  return (
    <Card>
      <SectionHeading title="Your spot on the map">
        {isMapAvailable
          ? 'Use your location, or tap the map to move the pin.'
          : 'Use your location while you’re at home.'}{' '}
        Owners see a point 200 to 500 m away.
      </SectionHeading>
      {errorMessage && <Strip tone="bad">{errorMessage}</Strip>}
      <Button
        kind="outlined"
        icon="crosshairs-gps"
        label="Use my location"
        busy={locationStatus === 'pending'}
        onPress={locateDevice}
      />
      {locationStatus === 'failed' && (
        <>
          <Strip tone="warning">
            We couldn’t get your location. Check that it’s on, and allowed for Maplehound.
          </Strip>
          <Button kind="plain" label="Use the city centre for now" onPress={() => changePosition(city)} />
        </>
      )}
      <StreetMap
        label="Map of your home"
        fitTo={viewport}
        pins={position ? [toPin(position)] : []}
        onPress={changePosition}
        style={styles.map}
      />
      {position && !errorMessage && (
        <IconText icon="map-marker-check-outline">
          Set {formatDistance(metresBetween(position, city))} from the centre of {city.city}
        </IconText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ map: { height: 240, borderRadius: radii.control } });
