import { carePages } from '@maplehound/server/care/sections';
import { addPendingApplicant } from '../helpers/applications.js';
import { createStartedWalk, requestWalk } from '../helpers/bookings.js';
import { addOwner, addWalker } from '../helpers/users.js';
import { expectAccessible, expectText } from './support/assertions.js';
import { expect, test } from './support/fixtures.js';

const LONG_NAME = 'W'.repeat(40);
const SMALL_VIEWPORT = { width: 320, height: 640 };

/** Resolves to an `agent`, and to `paths`, which maps each GET key of `carePages` to a path with data. */
async function createPageFixture(backend) {
  const owner = await addOwner(backend, { displayName: LONG_NAME, dogs: [{ name: LONG_NAME }] });
  const walker = await addWalker(backend, { displayName: LONG_NAME });
  const applicant = await addPendingApplicant(backend, { displayName: LONG_NAME });
  const { agent, walk } = await createStartedWalk(backend, { owner, walker });
  const unmatchedWalk = await requestWalk(owner, { startDate: '2027-01-11' });
  const ticket = await owner.ok.post('/tickets', { priority: 'emergency', bookingId: walk.id });
  const paths = {
    'GET /': '/',
    'GET /tickets': '/tickets',
    'GET /tickets/:id': `/tickets/${ticket.id}`,
    'GET /walks': '/walks',
    'GET /walks/:id': `/walks/${unmatchedWalk.id}`,
    'GET /applications': '/applications',
    'GET /applications/:id': `/applications/${applicant.id}`,
    'GET /payments': '/payments',
    'GET /search': '/search?query=www',
    'GET /people/:id': `/people/${owner.id}`,
    'GET /bookings/:id': `/bookings/${walk.id}`,
    'GET /cities': '/cities',
    'GET /cities/new': '/cities/new',
    'GET /cities/:name': '/cities/Toronto',
  };
  return { agent, paths };
}

test('every care page is accessible and fits 320 wide with 40-character names', async ({
  backend,
  openCareTool,
}) => {
  const { agent, paths } = await createPageFixture(backend);
  const pageKeys = Object.keys(carePages).filter((key) => key.startsWith('GET '));
  expect(Object.keys(paths).sort()).toEqual(pageKeys.sort());
  const page = await openCareTool(agent, '/', { viewport: SMALL_VIEWPORT });

  for (const [pageKey, path] of Object.entries(paths)) {
    await test.step(pageKey, async () => {
      const response = await page.goto(`${backend.apiUrl}/care${path}`);
      expect(response.status()).toBe(200);
      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(SMALL_VIEWPORT.width);
      await expectAccessible(page);
    });
  }
});

test('the care sign-in page is accessible', async ({ backend, openPage }) => {
  const page = await openPage({ viewport: SMALL_VIEWPORT });
  await page.goto(`${backend.apiUrl}/care`);
  await expectText(page, 'Care team sign-in');
  await expectAccessible(page);
});
