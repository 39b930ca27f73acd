import Constants from 'expo-constants';

const { apiUrl, standInUrl } = Constants.expoConfig.extra;

// Browser tests share one bundle, and set `devConfigOverrides` to point each page at its own backend.
export const devConfig = { apiUrl, standInUrl, showControls: true, ...globalThis.devConfigOverrides };
