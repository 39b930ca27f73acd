// A build with no PUBLIC_URL succeeds, so that CI can check the bundles without any settings.
const { apiUrl } = require('./app.config.js').extra;

if (apiUrl) console.log(`This build calls the API at ${apiUrl}.`);
else console.warn('WARNING: PUBLIC_URL is not set, so this build shows only an error. Do not deploy it.');
