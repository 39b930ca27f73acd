// One function for each page and form of the care tool. It resolves to a valid `{ params?, input? }`.
import { randomUUID } from 'node:crypto';
import { ALL_CHECKS, BIO, addPendingApplicant, editListing, postDecision } from '../applications.js';
import { requestWalk } from '../bookings.js';
import { submitBookingForm } from '../careTool.js';
import { addOwner, addSitter, addWalker, createUniqueEmail } from '../users.js';
import { createRequestedStay, createWalkWithEvents } from './fixture.js';

const REASON = { reason: 'Agreed by phone' };
const CITY_TERMS = {
  walksEnabled: 'true',
  shortWalkCents: '25',
  longWalkCents: '40',
  taxName: 'GST',
  taxPercent: '5',
};
const NEW_CITY = {
  ...CITY_TERMS,
  province: 'BC',
  lat: '49.88',
  lng: '-119.49',
  timeZone: 'America/Vancouver',
};

async function readHiddenField(agent, path, name) {
  const [, value] = new RegExp(`name="${name}" value="(.*?)"`).exec((await agent.get(path)).text);
  return { [name]: value };
}

const buildList = (list) => () => ({ input: { list, page: 1 } });
const buildDetail = (recordName, input) => (fixture) => ({ params: { id: fixture[recordName].id }, input });

const buildDecision = (addProvider, fields) => async (fixture) => {
  const { id } = await addProvider(fixture);
  const fingerprint = await readHiddenField(fixture.agent, `/applications/${id}`, 'fingerprint');
  return { params: { id }, input: { ...fingerprint, ...fields } };
};

const addPendingProvider = ({ backend }) => addPendingApplicant(backend);
const addApprovedProvider = ({ backend }) => addSitter(backend, { open: null });

async function addFlaggedProvider(fixture) {
  const provider = await addApprovedProvider(fixture);
  await editListing(provider, { bio: BIO });
  return provider;
}

async function addSuspendedProvider(fixture) {
  const provider = await addApprovedProvider(fixture);
  await postDecision(fixture.agent, provider, 'suspend', REASON);
  return provider;
}

/** `createParams` resolves to the path parameters, of which `id` is the booking's. */
const buildBookingAction = (createParams, fields) => async (fixture) => {
  const params = await createParams(fixture);
  const lastActionId = await readHiddenField(fixture.agent, `/bookings/${params.id}`, 'lastActionId');
  return { params, input: { ...REASON, ...lastActionId, ...fields } };
};

const createWalkParams =
  (kinds) =>
  async ({ backend }) => ({ id: (await createWalkWithEvents(backend, kinds)).walk.id });

async function createDeclinedRelease({ backend }) {
  const { owner, stay } = await createRequestedStay(backend);
  backend.processor.failNext('release', 'decline');
  await owner.ok.post(`/bookings/${stay.id}/cancel`);
  const operation = await backend
    .db('paymentOperations')
    .where({ bookingId: stay.id, kind: 'release' })
    .first();
  return { id: stay.id, operationId: operation.id };
}

async function createReleasedRun({ backend, agent }) {
  const { walk, walker } = await createWalkWithEvents(backend, ['start']);
  await backend.processor.addBank(walker.id);
  await submitBookingForm(agent, walk, 'cancel');
  const run = await backend.db('walkRuns').where({ bookingId: walk.id }).first();
  return { id: walk.id, runId: run.id };
}

async function buildAssignment({ backend }) {
  const [owner, walker] = await Promise.all([addOwner(backend), addWalker(backend)]);
  const { id } = await requestWalk(owner);
  return { params: { id }, input: { walkerId: walker.id, replacesId: undefined } };
}

async function buildResolution({ backend }) {
  const { id } = await (await addOwner(backend)).ok.post('/tickets', { body: 'Can I bring a crate?' });
  return { params: { id }, input: { answer: 'Yes, you can.' } };
}

const buildCityChange = async ({ agent }) => ({
  params: { name: 'Regina' },
  input: { ...CITY_TERMS, ...(await readHiddenField(agent, '/cities/Regina', 'lastActionId')) },
});

/** These need no session. */
export const PUBLIC_CARE_CASES = {
  'GET /sign-in': () => ({ input: { next: '/tickets' } }),
  'POST /sign-in': () => ({ input: { email: createUniqueEmail(), code: undefined, next: '/tickets' } }),
  'POST /sign-out': () => ({}),
};

// prettier-ignore
export const CARE_CASES = {
  'GET /': () => ({}),
  'GET /tickets': buildList('open'),
  'GET /tickets/:id': buildDetail('ticket'),
  'POST /tickets/:id/resolve': buildResolution,
  'GET /walks': buildList('underway'),
  'GET /walks/:id': buildDetail('walk'),
  'POST /walks/:id/assign': buildAssignment,
  'GET /applications': buildList('approved'),
  'GET /applications/:id': buildDetail('sitter'),
  'POST /applications/:id/approve': buildDecision(addPendingProvider, ALL_CHECKS),
  'POST /applications/:id/reject': buildDecision(addPendingProvider, REASON),
  'POST /applications/:id/approve-changes': buildDecision(addFlaggedProvider),
  'POST /applications/:id/suspend': buildDecision(addApprovedProvider, REASON),
  'POST /applications/:id/reinstate': buildDecision(addSuspendedProvider, REASON),
  'GET /payments': () => ({ input: { page: 1 } }),
  'GET /search': () => ({ input: { query: 'Alex', page: 1 } }),
  'GET /people/:id': buildDetail('owner', { list: 'bookings', page: 1 }),
  'GET /bookings/:id': buildDetail('walk'),
  'POST /bookings/:id/cancel': buildBookingAction(createWalkParams([]), { refundCents: '10' }),
  'POST /bookings/:id/complete': buildBookingAction(createWalkParams(['start'])),
  'POST /bookings/:id/refund': buildBookingAction(createWalkParams(['start', 'end']), { amountCents: '10' }),
  'POST /bookings/:id/payments/:operationId/retry': buildBookingAction(createDeclinedRelease),
  'POST /bookings/:id/runs/:runId/pay': buildBookingAction(createReleasedRun, { amountCents: '10' }),
  'GET /cities': () => ({}),
  'GET /cities/new': () => ({}),
  'POST /cities': () => ({ input: { ...NEW_CITY, city: `Kelowna ${randomUUID()}` } }),
  'GET /cities/:name': () => ({ params: { name: 'Montréal' } }),
  'POST /cities/:name': buildCityChange,
};
