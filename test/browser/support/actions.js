import { createSolidImage } from '../../helpers/users.js';

/** A string `name` must match the accessible name exactly. Pass a RegExp to match a part of it. */
export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

export const pressButton = (scope, name) => getButton(scope, name).click();

export const pressDialogButton = (page, name) => pressButton(page.getByRole('dialog'), name);

export const pressTab = (page, name) => page.getByRole('tab', { name }).click();

export const selectRadio = (page, name) => page.getByRole('radio', { name, exact: true }).click();

export const fillField = (page, label, value) =>
  page.getByRole('textbox', { name: label, exact: true }).fill(value);

/** Presses the button `name`, and answers its file chooser with a generated JPEG. */
export async function attachPhoto(page, name, { width = 600, height = 400 } = {}) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, name);
  const buffer = await createSolidImage(width, height).toBuffer();
  await (await fileChooserPromise).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Pages the visible calendar forward to `fullDate`, such as "June 1, 2027", and presses that day. */
export async function pressCalendarDay(page, fullDate) {
  const day = getButton(page, new RegExp(`^${fullDate}`));
  await getButton(page, 'Next month').waitFor();
  while (!(await day.isVisible())) await pressButton(page, 'Next month');
  await day.click();
}

/** Signs in from the Welcome screen, with the code that the mail stand-in received. */
export async function signInWithCode(page, backend, email) {
  await fillField(page, 'Email', email);
  await pressButton(page, 'Email me a code');
  await getButton(page, 'Sign in').waitFor();
  await fillField(page, 'Code', backend.mail.getLatestCode(email));
  await pressButton(page, 'Sign in');
}
