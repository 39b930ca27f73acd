import { hash } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { DATA_ROUTES } from './standIns/data';
import { createDevice } from './support/device';
import { pressControl, renderApp } from './support/renderApp';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ createURL: (path) => `maplehound://${path}` }));

const ISSUER = { name: 'Example ID', issuer: 'https://id.test', clientId: 'maplehound' };
const ISSUER_RESPONSES = {
  'https://id.test/.well-known/openid-configuration': {
    authorization_endpoint: 'https://id.test/authorize',
    token_endpoint: 'https://id.test/token',
  },
  'https://id.test/token': { access_token: 'unused', id_token: 'id-token-1' },
};
const BUTTON_NAME = 'Continue with Example ID';

const getAuthParams = (callIndex) =>
  Object.fromEntries(new URL(openAuthSessionAsync.mock.calls[callIndex][0]).searchParams);

function setRedirectParams(params) {
  openAuthSessionAsync.mockImplementation(async (authUrl, redirectUri) => {
    const query = new URLSearchParams({ state: new URL(authUrl).searchParams.get('state'), ...params });
    return { type: 'success', url: `${redirectUri}?${query}` };
  });
}

function renderWelcome(socialIssuers = [ISSUER]) {
  const routes = { 'GET /config': { ...DATA_ROUTES['GET /config'], socialIssuers } };
  return renderApp('/', createDevice({ isSignedIn: false, routes }));
}

async function signIn() {
  const device = await renderWelcome();
  await pressControl(BUTTON_NAME);
  await screen.findByRole('tab', { name: 'Home' });
  return device;
}

beforeEach(() => {
  globalThis.fetch = jest.fn(async (url) => ({
    headers: new Map(),
    json: async () => ISSUER_RESPONSES[url],
  }));
  setRedirectParams({ code: 'code-1' });
});

test('Welcome has no social button when no issuer is configured', async () => {
  await renderWelcome([]);
  await screen.findByRole('button', { name: 'Email me a code' });
  expect(screen.queryByRole('button', { name: /^Continue with/ })).toBeNull();
});

test('the server gets the ID token, and the nonce whose digest the issuer got', async () => {
  const { api } = await signIn();
  const [{ body }] = api.getRequests('POST /auth/social');
  expect(body).toMatchObject({ issuer: ISSUER.issuer, idToken: 'id-token-1' });
  expect(hash('sha256', body.nonce)).toBe(getAuthParams(0).nonce);
});

test('the code is exchanged with the verifier of the PKCE challenge', async () => {
  await signIn();
  const [, { body }] = fetch.mock.calls.find(([url]) => url.endsWith('/token'));
  const verifier = new URLSearchParams(body).get('code_verifier');
  expect(hash('sha256', verifier, 'base64url')).toBe(getAuthParams(0).code_challenge);
});

test('cancelling shows no error, and the next attempt has a new nonce', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  await renderWelcome();
  await pressControl(BUTTON_NAME);
  await pressControl(BUTTON_NAME);
  expect(screen.queryByText(/couldn’t/)).toBeNull();
  expect(getAuthParams(1).nonce).not.toBe(getAuthParams(0).nonce);
});

test('a redirect with the wrong state signs nobody in', async () => {
  setRedirectParams({ code: 'code-1', state: 'other' });
  const { api } = await renderWelcome();
  await pressControl(BUTTON_NAME);
  expect(await screen.findByText(/^We couldn’t sign you in with Example ID/)).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/social')).toEqual([]);
});

test('a 401 from the server shows its message', async () => {
  const { api } = await renderWelcome();
  api.failNext('POST /auth/social', 401, { message: 'We couldn’t confirm that sign-in.' });
  await pressControl(BUTTON_NAME);
  expect(await screen.findByText('We couldn’t confirm that sign-in.')).toBeOnTheScreen();
});
