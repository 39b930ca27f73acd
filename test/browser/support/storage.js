import { expect } from '@playwright/test';

/** Resolves to all keys and values of 'localStorage' or 'sessionStorage' as one string. */
export const readStorage = (page, storageName) =>
  page.evaluate((name) => Object.entries(window[name]).join('\n'), storageName);

/** Waits until the throttled query cache has written `text` to localStorage. */
export const waitForPersistedText = (page, text) =>
  expect.poll(() => readStorage(page, 'localStorage')).toContain(text);
