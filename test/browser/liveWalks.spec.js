import { moveBy } from '@maplehound/rules/geo';
import { HOUR, MINUTE } from '@maplehound/rules/time';
import { WALK_WINDOW_START, createStartedWalk } from '../helpers/bookings.js';
import { attachPhoto, getButton, pressButton } from './support/actions.js';
import { expectNoText, expectText } from './support/assertions.js';
import { expect, test } from './support/fixtures.js';
import { HOME_POSITION, endWalkInApp, getTimelineItems, startWalkInApp } from './support/walks.js';

test('check 6: a Pee appears on the owner’s timeline within 10 s', async ({ backend, openApp }) => {
  const { owner, walk, walkerPage } = await startWalkInApp({ backend, openApp });
  const ownerPage = await openApp(owner, `/walks/${walk.id}`);
  await expect(getTimelineItems(ownerPage)).toHaveText([/Walk started/]);
  await pressButton(walkerPage, /^Pee/);

  await expect(getTimelineItems(ownerPage)).toHaveText([/Pee/, /Walk started/], { timeout: 10_000 });
});

test('Undo removes the event from the owner’s timeline', async ({ backend, openApp }) => {
  const { owner, walk, walkerPage } = await startWalkInApp({ backend, openApp });
  const ownerPage = await openApp(owner, `/walks/${walk.id}`);
  await expect(getTimelineItems(ownerPage)).toHaveCount(1);
  await pressButton(walkerPage, /^Poo/);
  await expect(getTimelineItems(ownerPage)).toHaveCount(2);
  await pressButton(walkerPage, 'Undo');

  await expect(getTimelineItems(ownerPage)).toHaveText([/Walk started/]);
});

test('the walker’s position appears on the owner’s map', async ({ backend, openApp }) => {
  const { owner, walk, walkerPage } = await startWalkInApp({ backend, openApp });
  const ownerPage = await openApp(owner, `/walks/${walk.id}`);
  let fixCount = 0;

  // The route filter needs two consistent fixes before it records the first point.
  await expect(async () => {
    fixCount += 1;
    await walkerPage
      .context()
      .setGeolocation({ ...HOME_POSITION, latitude: HOME_POSITION.latitude + fixCount * 1e-5 });
    expect(await ownerPage.getByLabel('The walker’s position').isVisible()).toBe(true);
  }).toPass();
});

test('pressing a timeline entry selects its map pin', async ({ backend, openApp }) => {
  const { owner, walker, walk, sendWalkEvent } = await createStartedWalk(backend);
  backend.clock.advance(5 * MINUTE);
  const start = { lat: 43.652, lng: -79.41, at: WALK_WINDOW_START };
  const end = { ...moveBy(start, 200, 0), at: WALK_WINDOW_START + 3 * MINUTE };
  await walker.ok.post('/events/walk.point', { bookingId: walk.id, points: [start, end] });
  await sendWalkEvent('poo', end.at, end);
  const page = await openApp(owner, `/walks/${walk.id}`);
  await pressButton(page, /Poo 200 m into the walk/);

  await expect(getButton(page, 'Poo pin, selected')).toBeInViewport();
});

test('the summary shows the walk’s counts and photos', async ({ backend, openApp }) => {
  const { owner, walk, walkerPage } = await startWalkInApp({ backend, openApp });
  await pressButton(walkerPage, 'Pee, 0 logged');
  await pressButton(walkerPage, 'Pee, 1 logged');
  await attachPhoto(walkerPage, 'Add a photo');
  await expectText(walkerPage, 'Photo added.');
  await endWalkInApp(walkerPage);
  const ownerPage = await openApp(owner, `/walks/${walk.id}`);

  await expectText(ownerPage, 'Sam walked Biscuit');
  await expect(ownerPage.getByLabel('2 pees')).toBeVisible();
  await expect(getButton(ownerPage, 'Open walk photo 1')).toBeVisible();
});

test('check 8: with location denied, the walk runs with no route and shows a notice', async ({
  backend,
  openApp,
}) => {
  const { owner, walk, walkerPage } = await startWalkInApp({ backend, openApp }, { permissions: [] });
  await expectText(walkerPage, 'Location isn’t allowed, so this walk has no route.');
  await pressButton(walkerPage, /^Pee/);

  await expect
    .poll(() => owner.ok.get(`/walks/${walk.id}`))
    .toMatchObject({ points: [], events: [{ kind: 'start' }, { kind: 'pee', lat: null }] });
});

test('check 10: access instructions are hidden 3 hours after completion', async ({ backend, openApp }) => {
  const { walker, walk, sendWalkEvent } = await createStartedWalk(backend);
  backend.clock.advance(30 * MINUTE);
  await sendWalkEvent('end');
  const page = await openApp(walker, `/bookings/${walk.id}`);
  await expectText(page, 'code 4821');
  backend.clock.advance(3 * HOUR);
  await page.reload();

  await expectText(page, 'The address and access instructions are hidden now.');
  await expectNoText(page, 'code 4821');
});
