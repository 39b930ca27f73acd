import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Matches visible text only, because covered screens stay in the DOM. */
const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true });

export const expectText = (page, text) => expect(getVisibleText(page, text).first()).toBeVisible();

export const expectNoText = (page, text) => expect(getVisibleText(page, text)).toHaveCount(0);

/** Asserts the status pill on the Booking Detail screen. */
export const expectBookingStatus = (page, label) =>
  expect(page.getByRole('region', { name: 'Status' }).getByText(label, { exact: true })).toBeVisible();

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

export async function expectAccessible(page) {
  await page.mouse.move(0, 0);
  // Polled, because a toast that is fading in or out fails the contrast rule.
  await expect.poll(() => findSeriousViolations(page), { timeout: 30_000 }).toEqual([]);
}
