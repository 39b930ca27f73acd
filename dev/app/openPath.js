import { Linking, Platform } from 'react-native';

/** Opens the app at `path`, such as '/walks/:id', as a deep link would. */
export const openPath = Platform.select({
  web: (path) => window.location.assign(path),
  default: (path) => Linking.openURL(`maplehound:/${path}`),
});
