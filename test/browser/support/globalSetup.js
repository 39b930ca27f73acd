import { serveWebExport } from '../../../dev/webExport.js';

export default async function globalSetup() {
  const { url, close } = await serveWebExport();
  process.env.TEST_APP_URL = url;
  return close;
}
