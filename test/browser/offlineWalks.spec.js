import { HOUR, MINUTE } from '@maplehound/rules/time';
import { WALK_WINDOW_START, createMatchedWalk, getStatus } from '../helpers/bookings.js';
import { attachPhoto, getButton, pressButton } from './support/actions.js';
import { expectNoText, expectText } from './support/assertions.js';
import { expect, setOffline, test } from './support/fixtures.js';
import { readStorage, waitForPersistedText } from './support/storage.js';
import { endWalkInApp, getTimelineItems, startWalkInApp } from './support/walks.js';

/** Advances the server's clock and the page's clock together. */
async function advanceClocks(backend, page, durationMs) {
  backend.clock.advance(durationMs);
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + durationMs);
}

/** Opens a matched walk as its walker, waits until it is cached on the device, and goes offline. */
async function openWalkAndGoOffline({ backend, openApp }) {
  const fixture = await createMatchedWalk(backend);
  backend.clock.set(WALK_WINDOW_START);
  const walkerPage = await openApp(fixture.walker, `/walks/${fixture.walk.id}`);
  await expectText(walkerPage, 'code 4821');
  await waitForPersistedText(walkerPage, fixture.walk.insuranceRef);
  setOffline(walkerPage, true);
  return { ...fixture, walkerPage };
}

test('check 7: a Poo logged offline uploads with its original time', async ({ backend, openApp }) => {
  const { owner, walk, walkerPage } = await startWalkInApp({ backend, openApp });
  const ownerPage = await openApp(owner, `/walks/${walk.id}`);
  await expect(getTimelineItems(ownerPage)).toHaveCount(1);
  setOffline(walkerPage, true);
  await advanceClocks(backend, walkerPage, 5 * MINUTE);
  await pressButton(walkerPage, /^Poo/);
  const [loggedTime] = (await walkerPage.getByText('Poo logged at').textContent()).match(/12:0[5-9] p\.m\./);
  await expectText(walkerPage, 'saved and will send');
  await advanceClocks(backend, walkerPage, 20 * MINUTE);
  setOffline(walkerPage, false);

  await expect(getTimelineItems(ownerPage).filter({ hasText: 'Poo' })).toContainText(loggedTime);
});

test('a whole walk done offline, with a reload, arrives once, in order and with its original times', async ({
  backend,
  openApp,
}) => {
  const { owner, walk, walkerPage } = await openWalkAndGoOffline({ backend, openApp });
  await pressButton(walkerPage, 'Start walk');
  await advanceClocks(backend, walkerPage, 10 * MINUTE);
  await pressButton(walkerPage, /^Pee/);
  await attachPhoto(walkerPage, 'Add a photo');
  await expectText(walkerPage, 'Photo added.');
  await walkerPage.reload();
  await expect(getButton(walkerPage, 'Pee, 1 logged')).toBeVisible();
  await advanceClocks(backend, walkerPage, 10 * MINUTE);
  await pressButton(walkerPage, /^Poo/);
  await advanceClocks(backend, walkerPage, 10 * MINUTE);
  await endWalkInApp(walkerPage);
  await expectText(walkerPage, 'Walk finished');
  expect(await getStatus(owner, walk)).toBe('matched');
  await advanceClocks(backend, walkerPage, HOUR);
  setOffline(walkerPage, false);

  async function getEventMinutes() {
    const { events } = await owner.ok.get(`/walks/${walk.id}`);
    return events.map(
      ({ kind, at }) => `${kind} at ${Math.abs(Math.round((at - WALK_WINDOW_START) / (10 * MINUTE))) * 10}`,
    );
  }
  await expect
    .poll(getEventMinutes, { timeout: 30_000 })
    .toEqual(['start at 0', 'pee at 10', 'photo at 10', 'poo at 20', 'end at 30']);
  expect(await getStatus(owner, walk)).toBe('completed');
});

test('W10: access instructions are shown after an offline relaunch', async ({ backend, openApp }) => {
  const { walkerPage } = await openWalkAndGoOffline({ backend, openApp });
  await walkerPage.reload();

  await expectText(walkerPage, 'code 4821');
  expect(await readStorage(walkerPage, 'localStorage')).not.toContain('code 4821');
});

test('W10: offline, access instructions leave the screen and storage 3 hours after the end', async ({
  backend,
  openApp,
}) => {
  const { walk, walkerPage } = await openWalkAndGoOffline({ backend, openApp });
  await pressButton(walkerPage, 'Start walk');
  await endWalkInApp(walkerPage);
  await expectText(walkerPage, 'Walk finished');
  expect(await readStorage(walkerPage, 'sessionStorage')).toContain('code 4821');
  await advanceClocks(backend, walkerPage, 3 * HOUR);
  await walkerPage.goto(`${backend.settings.appUrl}/bookings/${walk.id}`);

  await expectText(walkerPage, 'The address and access instructions are hidden now.');
  await expectNoText(walkerPage, 'code 4821');
  await expect.poll(() => readStorage(walkerPage, 'sessionStorage')).not.toContain('code 4821');
});
