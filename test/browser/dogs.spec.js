import { requestStay } from '../helpers/bookings.js';
import { addOwner, addSitter } from '../helpers/users.js';
import {
  attachPhoto,
  fillField,
  getButton,
  pressButton,
  pressCalendarDay,
  pressDialogButton,
  selectRadio,
} from './support/actions.js';
import { expectText } from './support/assertions.js';
import { expect, test } from './support/fixtures.js';

test('an owner adds a dog with every field and a photo', async ({ backend, openApp }) => {
  const owner = await addOwner(backend, { dogs: [] });
  const page = await openApp(owner, '/dogs');
  await pressButton(page, 'Add a dog');
  await attachPhoto(page, 'Add a photo', { width: 4000, height: 3000 });
  await getButton(page, 'Change photo').waitFor();
  await fillField(page, 'Name', 'Juno');
  await fillField(page, 'Breed', 'Toller');
  await pressButton(page, /^Birth date/);
  await pressCalendarDay(page, 'January 2, 2027');
  await fillField(page, 'Weight (kg)', '12,5');
  await selectRadio(page, 'Female');
  await selectRadio(page, 'No');
  await fillField(page, 'Temperament notes', 'Shy at first');
  await fillField(page, 'Medical notes', 'No chicken');
  await pressButton(page, 'Save');

  await expectText(page, 'Toller, 12.5 kg');
  expect(await owner.ok.get('/dogs')).toMatchObject([
    {
      name: 'Juno',
      birthDate: '2027-01-02',
      sex: 'female',
      fixed: false,
      notes: 'Shy at first',
      medicalNotes: 'No chicken',
      photo: { url: expect.any(String) },
    },
  ]);
});

for (const timezoneId of ['America/St_Johns', 'America/Vancouver']) {
  test(`T1: a birth date of June 1 is stored unchanged on a device in ${timezoneId}`, async ({
    backend,
    openApp,
  }) => {
    const owner = await addOwner(backend);
    const page = await openApp(owner, '/dogs', { timezoneId });
    await pressButton(page, /^Biscuit/);
    await pressButton(page, /^Birth date/);
    await pressCalendarDay(page, 'June 1, 2022');
    await expect(getButton(page, 'Birth date: June 1, 2022')).toBeVisible();
    await pressButton(page, 'Save');
    await expect.poll(() => owner.ok.get('/dogs')).toMatchObject([{ birthDate: '2022-06-01' }]);
  });
}

test('leaving the editor with unsaved changes asks first', async ({ backend, openApp }) => {
  const page = await openApp(await addOwner(backend), '/dogs/edit');
  await fillField(page, 'Name', 'Juno');
  await pressButton(page, 'Back');
  await pressDialogButton(page, 'Stay');
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Juno');
});

test('a dog with no active booking can be deleted', async ({ backend, openApp }) => {
  const page = await openApp(await addOwner(backend), '/dogs');
  await pressButton(page, /^Biscuit/);
  await pressButton(page, 'Delete this profile');
  await pressDialogButton(page, 'Delete');
  await expectText(page, 'No dogs yet');
});

test('check 11: deleting a dog in an active booking is refused with a reason', async ({
  backend,
  openApp,
}) => {
  const owner = await addOwner(backend);
  await requestStay(owner, await addSitter(backend));
  const page = await openApp(owner, '/dogs');
  await pressButton(page, /^Biscuit/);
  await pressButton(page, 'Delete this profile');
  await pressDialogButton(page, 'Delete');

  await expectText(page, 'Biscuit is in an active booking');
  expect(await owner.ok.get('/dogs')).toHaveLength(1);
});
