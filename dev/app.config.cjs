const appConfig = require('../app/app.config.js');

// Asset paths in the app's config are relative to app/.
const config = JSON.parse(JSON.stringify(appConfig).replaceAll('"./assets/', '"../app/assets/'));

module.exports = { ...config, extra: { ...config.extra, standInUrl: process.env.STAND_IN_URL } };
