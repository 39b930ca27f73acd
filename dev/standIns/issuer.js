import { hash } from 'node:crypto';
import { SECOND } from '@maplehound/rules/time';
import express from 'express';
import { Events, OAuth2Issuer, OAuth2Service } from 'oauth2-mock-server';
import { DEMO_EMAILS } from '../seed/demoAccounts.js';
import { standInPage } from './page.js';

const MOUNT_PATH = '/id';
const CLIENT_ID = 'maplehound';
const TOKEN_LIFETIME_SECONDS = 300;

const SIGN_IN_FORM = `
<form>
  <% for (const [name, value] of Object.entries(query)) { %>
    <input type="hidden" name="<%= name %>" value="<%= value %>">
  <% } %>
  <label for="email">Email</label>
  <input id="email" name="email" type="email" value="<%= defaultEmail %>" required>
  <button class="choice" name="verified" value="true">
    <b>Sign in</b><small>Opens the Maplehound account with this address, or creates one</small>
  </button>
  <button class="choice" name="verified" value="false">
    <b>Use an unverified address</b><small>Maplehound links no account to it</small>
  </button>
</form>`;

/** An OpenID Connect issuer that signs in any address. Mount `router` on the site at `siteUrl`. */
export async function createStandInIssuer({ siteUrl, clock }) {
  const issuer = new OAuth2Issuer();
  issuer.url = `${siteUrl}${MOUNT_PATH}`;
  // An EC key takes about a millisecond to generate. An RSA key would slow every test's start.
  await issuer.keys.generate('ES256');

  function buildClaims(email, isVerified) {
    const now = Math.floor(clock.now() / SECOND);
    const times = { iat: now, nbf: now, exp: now + TOKEN_LIFETIME_SECONDS };
    return { ...times, sub: hash('sha256', email.toLowerCase()), email, email_verified: isVerified };
  }

  const formsByCode = new Map();
  const service = new OAuth2Service(issuer)
    .on(Events.BeforeAuthorizeRedirect, ({ url }, request) =>
      formsByCode.set(url.searchParams.get('code'), request.query),
    )
    .on(Events.BeforeTokenSigning, ({ payload }, request) => {
      const { email, verified } = formsByCode.get(request.body.code);
      Object.assign(payload, buildClaims(email, verified === 'true'));
    });

  function showSignInForm({ query }, response, next) {
    if (query.email) return next();
    response.send(standInPage(SIGN_IN_FORM, { title: 'Demo ID', query, defaultEmail: DEMO_EMAILS.owner }));
  }

  // oauth2-mock-server checks a code_verifier only if one is sent.
  function requirePkce({ body }, response, next) {
    if (body?.code_verifier) return next();
    response.status(400).json({ error: 'invalid_grant' });
  }

  return {
    config: { name: 'Demo ID', issuer: issuer.url, clientId: CLIENT_ID },
    router: express
      .Router()
      .get(`${MOUNT_PATH}/authorize`, showSignInForm)
      .post(`${MOUNT_PATH}/token`, express.urlencoded(), requirePkce)
      .use(MOUNT_PATH, service.requestHandler),

    /** Signs an ID token for a verified `email`. `overrides` replaces any of its claims. */
    signIdToken: (email, overrides) =>
      issuer.buildToken({
        scopesOrTransform: (_header, payload) =>
          Object.assign(payload, { aud: CLIENT_ID }, buildClaims(email, true), overrides),
      }),
  };
}
