import { createControlRouter } from '../../dev/control/router.js';
import { spawnSeed } from '../../dev/seed/spawnSeed.js';
import { pressButton } from './support/actions.js';
import { expectText } from './support/assertions.js';
import { expect, test } from './support/fixtures.js';
import { getTimelineItems } from './support/walks.js';

/** Presses a control that ends by loading a new page, and waits for that load. */
async function pressReloadingControl(page, name) {
  await pressButton(page, 'Demo controls');
  await Promise.all([page.waitForEvent('load'), pressButton(page, name)]);
}

test('the Demo controls work on a newly seeded database', async ({ backend, openPage }) => {
  test.slow();
  // The seed dates its rows from the real time.
  backend.clock.set(Date.now());
  await spawnSeed(backend.settings.databaseUrl, 'ignore');
  backend.site.app.use('/control', createControlRouter(backend));
  const page = await openPage();
  await page.addInitScript(
    (overrides) => {
      window.devConfigOverrides = overrides;
    },
    { apiUrl: backend.apiUrl, standInUrl: backend.standInUrl },
  );
  await page.goto(backend.settings.appUrl);

  for (const [accountName, expectedText] of [
    ['Owner', 'Biscuit and Juno'],
    ['Sitter', 'New requests'],
    ['Walker', 'Pepper'],
  ]) {
    await test.step(`"${accountName}" signs in`, async () => {
      await pressReloadingControl(page, accountName);
      await expectText(page, expectedText);
    });
  }

  await test.step('"Play a demo walk" opens a live walk as the owner', async () => {
    await pressReloadingControl(page, 'Play a demo walk');
    await expectText(page, /is walking Biscuit/);
    // The script logs its first pee 11 seconds after the start.
    await expect(getTimelineItems(page).first()).toContainText('Pee', { timeout: 30_000 });
  });

  await test.step('"Care agent" opens the care tool', async () => {
    await pressButton(page, 'Demo controls');
    const [carePage] = await Promise.all([
      page.context().waitForEvent('page'),
      pressButton(page, 'Care agent'),
    ]);
    await expectText(carePage, 'Natalie Fraser');
  });
});
