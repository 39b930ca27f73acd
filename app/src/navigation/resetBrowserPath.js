import { Platform } from 'react-native';

/** A new navigator opens at the browser's path. Call this first, so that it opens at Home. */
export function resetBrowserPath() {
  if (Platform.OS === 'web') window.history.replaceState(null, '', '/');
}
