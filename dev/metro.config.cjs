const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const { PUBLIC_URL = '', STAND_IN_URL = '' } = process.env;

// The web bundle inlines app.config.cjs in a cached transform, which would keep the previous run's ports.
config.cacheVersion += PUBLIC_URL + STAND_IN_URL;

module.exports = config;
