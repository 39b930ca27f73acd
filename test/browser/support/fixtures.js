import { test as baseTest, expect } from '@playwright/test';
import { startTcpProxy } from '../../helpers/tcpProxy.js';
import { startTestBackend } from '../../helpers/testBackend.js';
import { expectAccessible } from './assertions.js';

export { expect };

// Chromium logs these for every 4xx response and dropped connection, which tests cause on purpose.
const NETWORK_LOG_PATTERN =
  /^(Failed to load resource|WebSocket connection to|WebSocket is already in CLOSING)/;
const apiProxies = new WeakMap();

/** Cuts or restores the API and the socket for one page. The page can still reload, as a phone can relaunch. */
export const setOffline = (page, isOffline) => apiProxies.get(page).setOffline(isOffline);

function collectErrors(context, errors) {
  context.on('weberror', (webError) => errors.push(`Uncaught ${webError.error().stack}`));
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text()))
      errors.push(`console.error: ${message.text()}`);
  });
  context.on('request', (request) => {
    const { hostname } = new URL(request.url());
    if (!['', 'localhost', '127.0.0.1'].includes(hostname))
      errors.push(`External request to ${request.url()}`);
  });
  context.on('response', (response) => {
    if (response.status() === 500) errors.push(`Status 500 from ${response.url()}`);
  });
}

/** Runs in the browser before each page load. */
function initialisePage({ appUrl, devConfigOverrides, tokens }) {
  if (location.origin !== appUrl) return;
  window.devConfigOverrides = devConfigOverrides;
  if (!tokens || sessionStorage.getItem('test.isInitialised')) return;
  sessionStorage.setItem('test.isInitialised', 'true');
  sessionStorage.setItem('session.v1', JSON.stringify(tokens));
}

export const test = baseTest.extend({
  /** The real server on a throwaway database. Its clock ticks from TEST_START. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  async backend({}, use) {
    const backend = await startTestBackend({ ticking: true, appUrl: process.env.TEST_APP_URL });
    await use(backend);
    await backend.close();
  },

  /**
   * `openPage(contextOptions)` opens a page in a new browser context. After the test, each page must have no
   * console error, no external request and no serious axe violation.
   */
  async openPage({ browser, backend: _closesAfterPages }, use, testInfo) {
    const pages = [];
    const errors = [];
    await use(async (contextOptions) => {
      const context = await browser.newContext(contextOptions);
      collectErrors(context, errors);
      const page = await context.newPage();
      pages.push(page);
      return page;
    });
    try {
      expect(errors).toEqual([]);
      if (testInfo.status === 'passed') for (const page of pages) await expectAccessible(page);
    } finally {
      await Promise.all(pages.map((page) => page.context().close()));
    }
  },

  /** `openApp(user, path, contextOptions)` opens the app signed in as `user`, or signed out if it is null. */
  async openApp({ backend, openPage }, use) {
    await use(async (user, path = '/', contextOptions) => {
      const { appUrl } = backend.settings;
      const proxy = await startTcpProxy(new URL(backend.apiUrl).port);
      backend.onClose(proxy.close);
      const page = await openPage(contextOptions);
      apiProxies.set(page, proxy);
      const devConfigOverrides = {
        apiUrl: `http://localhost:${proxy.port}`,
        standInUrl: backend.standInUrl,
        showControls: false,
      };
      await page
        .context()
        .addInitScript(initialisePage, { appUrl, devConfigOverrides, tokens: await user?.getTokens() });
      await page.goto(`${appUrl}${path}`);
      return page;
    });
  },

  /** `openCareTool(agent, path, contextOptions)` opens `/care{path}` signed in as `agent`. */
  async openCareTool({ backend, openPage }, use) {
    await use(async (agent, path = '/', contextOptions) => {
      const page = await openPage({ viewport: { width: 1280, height: 800 }, ...contextOptions });
      await page.context().addCookies([
        {
          name: 'care_session',
          value: await agent.createSessionToken(),
          domain: 'localhost',
          path: '/care',
        },
      ]);
      await page.goto(`${backend.apiUrl}/care${path}`);
      return page;
    });
  },
});
