import {
  BIO,
  HOME_POSITION,
  addApplicant,
  addPendingApplicant,
  getListing,
} from '../helpers/applications.js';
import { createAcceptedStay } from '../helpers/bookings.js';
import { addCareAgent, addOwner, addSitter } from '../helpers/users.js';
import {
  attachPhoto,
  fillField,
  getButton,
  pressButton,
  selectRadio,
  signInWithCode,
} from './support/actions.js';
import { expectAccessible, expectNoText, expectText } from './support/assertions.js';
import { expect, setOffline, test } from './support/fixtures.js';
import { readStorage, waitForPersistedText } from './support/storage.js';

const GEOLOCATION_OPTIONS = {
  permissions: ['geolocation'],
  geolocation: { latitude: HOME_POSITION.lat, longitude: HOME_POSITION.lng },
};

const toggleCheckbox = (page, name) => page.getByRole('checkbox', { name }).click();

async function continueToStep(page, label) {
  await pressButton(page, 'Continue');
  await page.getByRole('img', { name: new RegExp(`^Step .*: ${label}$`) }).waitFor();
}

async function createProviderAccount(page, backend) {
  await signInWithCode(page, backend, 'noor@example.com');
  await page.getByRole('radio').last().click();
  await pressButton(page, 'Continue');
  await fillField(page, 'Full name', 'Noor Haddad');
  await fillField(page, 'Phone', '416 555 0123');
  await pressButton(page, /^City/);
  await pressButton(page, 'Toronto, ON');
  await fillField(page, 'Postal code', 'M5S 2L8');
  await pressButton(page, 'Finish');
}

async function completeApplication(page) {
  await pressButton(page, 'Start your application');
  await fillField(page, 'About you', BIO);
  await fillField(page, 'The care you give', 'Two long walks a day.');
  await continueToStep(page, 'Photos');
  for (const number of [1, 2, 3]) {
    await attachPhoto(page, 'Add photos');
    await getButton(page, `Remove photo ${number}`).waitFor();
  }
  await expectAccessible(page);
  await continueToStep(page, 'Home');
  for (const name of ['House', 'I have a yard', 'No pets']) await selectRadio(page, name);
  await fillField(page, 'Heaviest dog you’ll take (kg)', '32,5');
  await continueToStep(page, 'Address');
  await fillField(page, 'Street address', '7 Brunswick Avenue');
  await pressButton(page, 'Use my location');
  await expectText(page, 'from the centre of Toronto');
  await continueToStep(page, 'Services');
  await toggleCheckbox(page, /^Boarding/);
  await fillField(page, 'Boarding: Per night ($)', '$50');
  await continueToStep(page, 'Submit');
  await toggleCheckbox(page, /^ID check/);
  await toggleCheckbox(page, /^Background check/);
  await expectAccessible(page);
  await pressButton(page, 'Submit application');
}

/** Opens the wizard on a complete draft, and continues through the steps in `stepLabels`. */
async function openDraft({ backend, openApp }, stepLabels) {
  const applicant = await addApplicant(backend);
  await applicant.ok.put('/application/draft', applicant.application);
  const page = await openApp(applicant, '/application/form');
  for (const label of stepLabels) await continueToStep(page, label);
  return { applicant, page };
}

test('check 1: a new provider appears in search only after an agent approves them', async ({
  backend,
  openApp,
  openCareTool,
}) => {
  test.slow();
  const providerPage = await openApp(null, '/', GEOLOCATION_OPTIONS);
  await createProviderAccount(providerPage, backend);
  await completeApplication(providerPage);
  await expectText(providerPage, 'Pending');

  const owner = await addOwner(backend);
  await expectText(await openApp(owner, '/search'), 'No sitters');

  const carePage = await openCareTool(await addCareAgent(backend), '/applications');
  await expectAccessible(carePage);
  await carePage.getByRole('link', { name: 'Review Noor Haddad' }).click();
  for (const name of ['Government ID verified', 'Background check clear', 'Bonding in place'])
    await toggleCheckbox(carePage, name);
  await pressButton(carePage, 'Approve application');
  await expectText(providerPage, 'Approved! Your profile is live.');

  await expectText(await openApp(owner, '/search'), 'Noor H.');
});

test('a rejected applicant sees the reason live, edits and resubmits', async ({
  backend,
  openApp,
  openCareTool,
}) => {
  const applicant = await addPendingApplicant(backend);
  const page = await openApp(applicant);
  await expectText(page, 'Pending');
  const carePage = await openCareTool(await addCareAgent(backend), `/applications/${applicant.id}`);
  await fillField(carePage, 'Reason', 'Say where a guest sleeps.');
  await pressButton(carePage, 'Reject application');

  await expectText(page, 'Say where a guest sleeps.');
  await pressButton(page, 'Edit and resubmit');
  await fillField(page, 'The care you give', 'Guests sleep in my room.');
  for (const label of ['Photos', 'Home', 'Address', 'Services', 'Submit']) await continueToStep(page, label);
  await toggleCheckbox(page, /^ID check/);
  await toggleCheckbox(page, /^Background check/);
  await pressButton(page, 'Submit application');

  await expectText(page, 'Pending');
  await carePage.reload();
  await expectText(carePage, 'Guests sleep in my room.');
});

test('an edited bio is flagged until an agent approves the change', async ({
  backend,
  openApp,
  openCareTool,
}) => {
  const page = await openApp(await addSitter(backend), '/application');
  await pressButton(page, /^About you/);
  await fillField(page, 'About you', BIO);
  await pressButton(page, 'Save changes');
  await expectText(page, 'reviewing your latest changes');

  const carePage = await openCareTool(await addCareAgent(backend), '/applications?list=flagged');
  await carePage.getByRole('link', { name: 'Review Amélie Tremblay' }).click();
  await expectText(carePage, 'What changed');
  await expectAccessible(carePage);
  await pressButton(carePage, 'Approve changes');
  await expectNoText(page, 'reviewing your latest changes');
});

test('a suspended sitter keeps their jobs on Home and can read the reason', async ({
  backend,
  openApp,
  openCareTool,
}) => {
  const sitter = await addSitter(backend);
  await createAcceptedStay(await addOwner(backend), sitter);
  const page = await openApp(sitter);
  const carePage = await openCareTool(await addCareAgent(backend), `/applications/${sitter.id}`);
  await fillField(carePage, 'Reason', 'We are looking into a complaint.');
  await pressButton(carePage, 'Suspend provider');

  await getButton(page, 'See why').waitFor();
  await expectText(page, 'Biscuit');
  await pressButton(page, 'See why');
  await expectText(page, 'We are looking into a complaint.');
});

test('text typed offline survives a relaunch, and the address is not persisted', async ({
  backend,
  openApp,
}) => {
  const { applicant, page } = await openDraft({ backend, openApp }, []);
  await getButton(page, 'Continue').waitFor();
  await setOffline(page, true);
  await fillField(page, 'About you', 'Typed on the subway');
  await expectText(page, 'Not saved yet');
  await waitForPersistedText(page, 'Typed on the subway');
  expect(await readStorage(page, 'localStorage')).not.toMatch(/Brunswick|"position"/);

  await page.reload();
  await setOffline(page, false);
  await page.reload();
  await expect(page.getByRole('textbox', { name: 'About you' })).toHaveValue('Typed on the subway');
  await expect
    .poll(() => getListing(applicant))
    .toMatchObject({ bio: 'Typed on the subway', address: '7 Brunswick Avenue' });
});

test('a failed upload can be retried and made the cover', async ({ backend, openApp }) => {
  const { applicant, page } = await openDraft({ backend, openApp }, ['Photos']);
  await setOffline(page, true);
  await attachPhoto(page, 'Add photos');
  await getButton(page, 'Retry the upload').waitFor();
  await setOffline(page, false);
  await pressButton(page, 'Retry the upload');
  await pressButton(page, 'Make cover: photo 4');
  await expect
    .poll(() => getListing(applicant))
    .toMatchObject({ photos: [{}, ...applicant.application.photos] });
});

test('a tap on the map moves the pin', async ({ backend, openApp }) => {
  const { applicant, page } = await openDraft({ backend, openApp }, ['Photos', 'Home', 'Address']);
  await page.getByRole('img', { name: 'Your home' }).waitFor();
  await page.getByRole('region', { name: 'Map of your home' }).click({ position: { x: 100, y: 200 } });
  await expect.poll(async () => (await getListing(applicant)).position.lat).toBeLessThan(HOME_POSITION.lat);
});

test('an approved provider who relaunches offline gets Provider Home', async ({ backend, openApp }) => {
  const page = await openApp(await addSitter(backend));
  await waitForPersistedText(page, '"approved"');
  await setOffline(page, true);
  await page.reload();
  await expectText(page, 'Earnings to date');
});
