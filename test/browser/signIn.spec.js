import { DAY, HOUR } from '@maplehound/rules/time';
import { addOwner } from '../helpers/users.js';
import { fillField, getButton, pressButton, pressTab, signInWithCode } from './support/actions.js';
import { expectText } from './support/assertions.js';
import { expect, test } from './support/fixtures.js';

test('a new user signs in with a code and completes a profile', async ({ backend, openApp }) => {
  const page = await openApp(null);
  await signInWithCode(page, backend, 'zoe@example.com');
  await pressButton(page, 'Continue');
  await fillField(page, 'Full name', 'Zoë Martin');
  await fillField(page, 'Phone', '1 514 555 0123');
  await pressButton(page, /^City/);
  await fillField(page, 'Search cities', 'montreal');
  await pressButton(page, 'Montréal, QC');
  await fillField(page, 'Postal code', 'h2x1y4');
  await pressButton(page, 'Finish');

  await expect(getButton(page, /^Add a dog/)).toBeVisible();
  expect(await backend.db('users').first()).toMatchObject({
    displayName: 'Zoë Martin',
    phone: '+15145550123',
    city: 'Montréal',
    postalCode: 'H2X 1Y4',
    roles: ['owner'],
  });
});

test('an invalid e-mail address shows a field error', async ({ openApp }) => {
  const page = await openApp(null);
  await fillField(page, 'Email', 'zoe@example');
  await pressButton(page, 'Email me a code');
  await expect(page.getByRole('alert')).toContainText('Enter an email address');
});

test('an expired access token is refreshed without interrupting the user', async ({ backend, openApp }) => {
  const page = await openApp(await addOwner(backend));
  await expectText(page, 'Nothing booked yet');
  backend.clock.advance(HOUR);
  await pressTab(page, 'Bookings');
  await pressTab(page, 'Past');
  await expectText(page, 'No past bookings');
});

test('an expired refresh token returns the user to Welcome', async ({ backend, openApp }) => {
  const page = await openApp(await addOwner(backend));
  await expectText(page, 'Nothing booked yet');
  backend.clock.advance(31 * DAY);
  await page.reload();
  await expect(getButton(page, 'Email me a code')).toBeVisible();
});
