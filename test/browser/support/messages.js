import { expect } from '@playwright/test';
import { attachPhoto, fillField, pressButton } from './actions.js';

export async function sendText(page, text) {
  await fillField(page, 'Your message', text);
  await pressButton(page, 'Send');
}

export async function sendPhoto(page) {
  await attachPhoto(page, 'Add a photo');
  await pressButton(page, 'Send photo');
}

/** Locates the status of each bubble whose accessibility label matches `name`. */
export const getStatuses = (page, name) => page.getByRole('article').getByRole('img', { name });

/** Asserts the thread's contents, oldest first. A photo is 'photo'. */
export function expectThread(page, expectedContents) {
  const readContents = (articles) =>
    articles
      .map((article) => (article.querySelector('img') ? 'photo' : article.innerText.split('\n')[0]))
      .reverse();
  return expect.poll(() => page.getByRole('article').evaluateAll(readContents)).toEqual(expectedContents);
}
