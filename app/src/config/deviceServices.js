import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { Platform } from 'react-native';
import { io } from 'socket.io-client';
import { photoStore } from '../outbox/photoStore';
import { secureStore } from '../runtime/secureStore';
import { location } from '../tracking/location';

/** Returns the app's external dependencies, for `startApp`. */
export function createDeviceServices() {
  const { apiUrl, mapTiles, hasMapKey } = Constants.expoConfig.extra;
  return {
    apiUrl,
    mapTiles,
    // Mounting a Google map with no key crashes Android. Browsers use Leaflet, which needs no key.
    isMapAvailable: Platform.OS === 'web' || hasMapKey[Platform.OS],
    openSocket: io,
    storage: AsyncStorage,
    secureStore,
    photoStore,
    clearImageCache: () => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]),
    location,
    /**
     * The optional Notifier: `{ register({ userId, socket }), onMessage(listener) }`. Both return a cleanup
     * function. `listener` receives `{ text, bookingId? }`.
     */
    notifier: null,
  };
}
