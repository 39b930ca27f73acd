// Opens every route of the app by its link, at 320 wide with 40-character names, and runs axe on it.
import { addApplicant } from '../helpers/applications.js';
import { createAcceptedStay, createStartedWalk, requestStay } from '../helpers/bookings.js';
import { buildChat } from '../helpers/messages.js';
import { addOwner, addSitter } from '../helpers/users.js';
import { expectAccessible, expectText } from './support/assertions.js';
import { test } from './support/fixtures.js';
import { startWalkInApp } from './support/walks.js';

const PERSON_NAME = 'Maximiliana-Wilhelmina Featherstonehaugh';
const DOG_NAME = 'Sir Barksalot Wigglesworth the Third Esq';
const MESSAGE = 'Could you take him in June?';

test.use({ viewport: { width: 320, height: 640 } });
test.slow();

async function createScreenFixture(backend) {
  const owner = await addOwner(backend, { displayName: PERSON_NAME, dogs: [{ name: DOG_NAME }] });
  const provider = await addSitter(backend, { displayName: PERSON_NAME, walks: true });
  const stay = await createAcceptedStay(owner, provider);
  const { walk } = await createStartedWalk(backend, { owner, walker: provider });
  const request = await requestStay(owner, provider, { startDate: '2027-07-01', endDate: '2027-07-03' });
  await buildChat(owner, provider).sendMessage(owner, MESSAGE);
  return { owner, provider, stay, request, walk };
}

/** `textsByPath` maps each path to a text that is visible once its screen has loaded. */
async function expectAccessibleScreens(page, textsByPath) {
  for (const [path, text] of Object.entries(textsByPath)) {
    await test.step(path, async () => {
      await page.goto(new URL(path, page.url()).href);
      await expectText(page, text);
      await expectAccessible(page);
    });
  }
}

test('every owner screen is accessible', async ({ backend, openApp }) => {
  const { owner, provider, stay, walk } = await createScreenFixture(backend);
  await expectAccessibleScreens(await openApp(owner), {
    '/': 'Happening now',
    '/search': 'Message a few sitters',
    [`/sitters/${provider.id}`]: 'The care your dog gets',
    [`/sitters/${provider.id}/request`]: 'What does your dog need?',
    '/request-walk': DOG_NAME,
    '/bookings': 'Accepted',
    [`/bookings/${stay.id}`]: 'Drop-off',
    [`/walks/${walk.id}`]: 'Walk started',
    '/messages': MESSAGE,
    [`/messages/${owner.id}/${provider.id}`]: MESSAGE,
    '/more': 'Payment cards',
    '/dogs': DOG_NAME,
    [`/dogs/edit/${owner.dogs[0].id}`]: 'Medical notes',
    '/notices': 'Your request is in',
    '/settings/profile': 'Postal code',
    '/settings/cards': 'Visa ending 4242',
    '/settings/email': 'Requests, answers and changes',
    '/settings/delete': 'What we erase',
    '/support': 'No requests yet',
    '/support/new': 'Your message',
    '/emergency': 'Need help right now?',
  });
});

test('every provider screen is accessible', async ({ backend, openApp }) => {
  const { provider, request, walk } = await createScreenFixture(backend);
  await expectAccessibleScreens(await openApp(provider), {
    '/': 'New requests',
    '/availability': /days open/,
    '/jobs': 'Accepted',
    [`/bookings/${request.id}`]: 'Drop-off',
    [`/walks/${walk.id}`]: 'Getting in',
    '/payouts': 'No payouts yet',
    '/application': 'Your profile is live',
    '/application/edit/about': 'The care you give',
    '/application/edit/photos': 'Make cover',
    '/application/edit/home': 'Type of home',
    '/application/edit/address': 'Your spot on the map',
    '/application/edit/services': 'Per night ($)',
  });
});

test('every applicant screen is accessible', async ({ backend, openApp }) => {
  await expectAccessibleScreens(await openApp(await addApplicant(backend)), {
    '/': 'What you get',
    '/application/form': 'Introduce yourself',
  });
});

test('the Welcome screen is accessible', async ({ openApp }) => {
  await expectAccessibleScreens(await openApp(null), { '/': 'Email me a code' });
});

test('the Walk Runner is accessible', async ({ backend, openApp }) => {
  const { walkerPage, walk } = await startWalkInApp({ backend, openApp });
  await expectAccessibleScreens(walkerPage, { [`/walks/${walk.id}`]: 'End walk' });
});
