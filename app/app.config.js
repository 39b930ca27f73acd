const path = require('node:path');
const { colours } = require('@maplehound/rules/brand');
const dotenv = require('dotenv');

// The root .env is loaded into a copy, so that the server's secrets stay out of the bundler's environment.
const env = { ...process.env };
dotenv.config({ path: path.join(__dirname, '../.env'), processEnv: env, quiet: true });

// docs/operating.md explains these settings.
const { PUBLIC_URL, GOOGLE_MAPS_ANDROID_KEY, GOOGLE_MAPS_IOS_KEY, MAP_TILE_URL, MAP_TILE_CREDIT } = env;

module.exports = {
  name: 'Maplehound',
  slug: 'maplehound',
  scheme: 'maplehound',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'ca.maplehound.app', supportsTablet: true },
  android: {
    package: 'ca.maplehound.app',
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: colours.cream },
    // Without it, Android crashes when the location task gets its first fix.
    permissions: ['RECEIVE_BOOT_COMPLETED'],
    // Expo's template declares it, and the app never draws over other apps.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    // Routes and messages on the phone stay out of cloud backups.
    allowBackup: false,
  },
  web: { output: 'single', lang: 'en-CA', favicon: './assets/favicon.png', themeColor: colours.primary },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160, backgroundColor: colours.cream }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Maplehound uses your location to find sitters near you, and to record the route while you walk a dog.',
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Maplehound uses the photos that you choose for profiles, chats and walks.',
        cameraPermission: 'Maplehound uses the camera to send owners a photo of their dog.',
        microphonePermission: false,
      },
    ],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY, iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
  ],
  extra: {
    apiUrl: PUBLIC_URL && new URL(PUBLIC_URL).origin,
    hasMapKey: { android: Boolean(GOOGLE_MAPS_ANDROID_KEY), ios: Boolean(GOOGLE_MAPS_IOS_KEY) },
    mapTiles: MAP_TILE_URL && { url: MAP_TILE_URL, credit: MAP_TILE_CREDIT },
  },
};
