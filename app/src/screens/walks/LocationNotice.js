import { isSignalWeak } from '@maplehound/rules/routeFilter';
import { SECOND } from '@maplehound/rules/time';
import { Linking, Platform } from 'react-native';
import { Strip } from '../../components/Strip';
import { useRuntime } from '../../context/runtime';
import { useNow } from '../../hooks/device';
import { useStore } from '../../hooks/useStore';

const STATUS_MESSAGES = {
  denied: 'Location isn’t allowed, so this walk has no route. You can still log pee, poo and photos.',
  off: 'Location is switched off on this phone, so there’s no route. You can still log pee, poo and photos.',
  approximate:
    'Only your approximate location is allowed, which is too rough for a route. Turn on precise location.',
};

/** Android's location switch is in the system's settings. The permission is in the app's. */
function openLocationSettings(locationStatus) {
  if (Platform.OS === 'android' && locationStatus === 'off')
    Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  else Linking.openSettings();
}

/** Explains why no route is being recorded. Renders nothing while fixes are arriving. */
export function LocationNotice({ walk }) {
  const { tracker } = useRuntime();
  const locationStatus = useStore(tracker.locationStatus);
  const now = useNow(5 * SECOND);

  if (locationStatus !== 'available') {
    // A phone rechecks the permission when the app returns from Settings. A browser has no settings link.
    const action = Platform.select({
      web: { label: 'Try again', onPress: () => tracker.startLocationUpdates({ shouldPrompt: true }) },
      default: { label: 'Settings', onPress: () => openLocationSettings(locationStatus) },
    });
    return (
      <Strip tone="warning" icon="map-marker-off-outline" actions={[action]}>
        {STATUS_MESSAGES[locationStatus]}
      </Strip>
    );
  }
  if (!isSignalWeak(walk.filter, now)) return null;
  return (
    <Strip tone="warning" icon="crosshairs-question">
      The GPS signal is weak here. The route picks up again when it improves.
    </Strip>
  );
}
