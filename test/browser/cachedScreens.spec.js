import { createAcceptedStay } from '../helpers/bookings.js';
import { createChat } from '../helpers/messages.js';
import { getButton, pressButton, pressTab } from './support/actions.js';
import { expectText } from './support/assertions.js';
import { expect, test } from './support/fixtures.js';
import { expectThread } from './support/messages.js';

async function visitMainScreens(page, stay) {
  await pressTab(page, 'Search');
  await pressButton(page, /with fee/);
  await expect(page.getByRole('tab', { name: 'Reviews' })).toBeVisible();
  await pressButton(page, 'Back');

  await pressTab(page, 'Bookings');
  await pressButton(page, /^Amélie T\. Biscuit/);
  await expectText(page, stay.insuranceRef);
  await pressButton(page, 'Back');

  await pressTab(page, 'Messages');
  await pressButton(page, /See you Friday/);
  await expectThread(page, ['See you Friday']);
  await pressButton(page, 'Back');

  await pressTab(page, 'More');
  await pressButton(page, 'Your dogs');
  await expect(getButton(page, /^Biscuit/)).toBeVisible();
  await pressButton(page, 'Back');

  await pressTab(page, 'Home');
  await expect(getButton(page, /^Amélie T\. Biscuit/)).toBeVisible();
}

/** Runs in the browser. Records the path of each screen that renders a spinner, even for one frame. */
function recordSpinnerPaths() {
  window.spinnerPaths = new Set();
  new MutationObserver(() => {
    if (document.querySelector('[role="progressbar"]')) window.spinnerPaths.add(location.pathname);
  }).observe(document.body, { childList: true, subtree: true });
}

test('a screen seen before paints from the cache, with no spinner', async ({ backend, openApp }) => {
  const { owner, sitter, sendMessage } = await createChat(backend);
  const stay = await createAcceptedStay(owner, sitter);
  await sendMessage(owner, 'See you Friday');
  const page = await openApp(owner);
  await visitMainScreens(page, stay);

  // The app stays online, but no request is answered, so only the cache can supply the content.
  await page.route('**', () => {});
  await page.evaluate(recordSpinnerPaths);
  await visitMainScreens(page, stay);

  expect(await page.evaluate(() => [...window.spinnerPaths])).toEqual([]);
});
