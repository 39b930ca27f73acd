import { createCompletedStayFixture, createStayFixture, submitBookingForm } from '../helpers/careTool.js';
import { addCareAgent } from '../helpers/users.js';
import { fillField, pressButton } from './support/actions.js';
import { expectText } from './support/assertions.js';
import { expect, test } from './support/fixtures.js';

const MAX_TAB_PRESSES = 40;

/** Presses Tab until `locator` has the focus, then presses Enter. */
async function activateByKeyboard(page, locator) {
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount += 1) {
    if (await locator.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(locator).toBeFocused();
  await page.keyboard.press('Enter');
}

test('an agent finds a person and refunds their booking by keyboard alone', async ({
  backend,
  openCareTool,
}) => {
  const { agent, stay } = await createCompletedStayFixture(backend);
  const page = await openCareTool(agent);
  await activateByKeyboard(page, page.getByRole('link', { name: 'Find' }));
  await expect(page.getByRole('textbox')).toBeFocused();
  await page.keyboard.type('alex morgan\n');
  await activateByKeyboard(page, page.getByRole('link', { name: 'Alex Morgan' }));
  await activateByKeyboard(page, page.getByRole('link', { name: 'Boarding for Biscuit' }));
  await activateByKeyboard(page, page.locator('summary', { hasText: 'Refund the owner' }));
  await page.keyboard.press('Tab');
  await page.keyboard.type('$20');
  await page.keyboard.press('Tab');
  await page.keyboard.type('Late pick-up\n');

  await expect(page.getByRole('row', { name: /Refund of \$20\.00.*Done/ })).toBeVisible();
  expect((await backend.processor.getApprovedAmounts(stay.id)).refund).toEqual([2000]);
});

test('a booking’s page updates around an open form, whose stale submission is refused', async ({
  backend,
  openCareTool,
}) => {
  const { agent, stay } = await createCompletedStayFixture(backend);
  const page = await openCareTool(agent, `/bookings/${stay.id}`);
  await page.locator('summary', { hasText: 'Refund the owner' }).click();
  await fillField(page, 'Amount to refund', '20');
  await fillField(page, 'Reason', 'Late pick-up');
  await submitBookingForm(await addCareAgent(backend, 'Kim Roy'), stay, 'refund', { amountCents: '20' });
  await expect(page.getByRole('row', { name: 'Refund of $20.00' })).toBeVisible();
  await pressButton(page, 'Refund the owner');

  await expectText(page, 'Kim Roy changed this booking while you had it open');
  await expect(page.getByLabel('Reason')).toHaveValue('Late pick-up');
});

test('a ticket written in the app reaches the care tool with its booking', async ({
  backend,
  openApp,
  openCareTool,
}) => {
  const { owner, agent } = await createStayFixture(backend);
  const appPage = await openApp(owner, '/support');
  await pressButton(appPage, 'Write to us');
  await pressButton(appPage, /Change/);
  await appPage.getByRole('radio', { name: 'Boarding for Biscuit' }).click();
  await fillField(appPage, 'Your message', 'Can we bring a crate?');
  await pressButton(appPage, 'Send');
  await expectText(appPage, 'You wrote');

  const carePage = await openCareTool(agent, '/tickets');
  await expect(
    carePage.getByRole('row', { name: 'Can we bring a crate? Boarding for Biscuit' }),
  ).toBeVisible();
});

test('I6: dog names show as typed in the app, the care tool and e-mail', async ({
  backend,
  openApp,
  openCareTool,
  openPage,
}) => {
  const names = ['Zoë 🐶', '<b>Rex</b>'];
  const { owner, agent, stay } = await createStayFixture(backend, { dogs: names.map((name) => ({ name })) });
  const ticket = await owner.ok.post('/tickets', { priority: 'emergency', bookingId: stay.id });
  await backend.sweep();

  const pages = [await openApp(owner, `/bookings/${stay.id}`)];
  for (const path of ['/', `/tickets/${ticket.id}`, `/bookings/${stay.id}`])
    pages.push(await openCareTool(agent, path));
  for (const address of [owner.email, backend.settings.onCallEmail]) {
    const mailPage = await openPage();
    await mailPage.setContent(
      backend.mail.getMessages(address).find(({ text }) => text.includes('For: ')).html,
    );
    pages.push(mailPage);
  }
  for (const page of pages) for (const name of names) await expectText(page, name);
});
