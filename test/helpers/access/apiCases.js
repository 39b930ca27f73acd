// One case for each API route.
//   access      'public', 'user' or the role that is required
//   build       resolves to a valid `{ caller, params?, input?, otherParty? }`, on new records if it uses them up
//   stranger    the status when an unrelated user with both roles sends that request; null if it would end their session
//   otherParty  the status when the booking's other party sends it
import { randomUUID } from 'node:crypto';
import { photoLinks } from '@maplehound/server/photos/links';
import { addApplicant, addPendingApplicant } from '../applications.js';
import { buildRequestBody, buildStayInput, buildWalkInput } from '../bookings.js';
import { buildSocialInput } from '../socialSignIn.js';
import { addOwner, addPhoto, addWalker, createSolidImage, createUniqueEmail } from '../users.js';
import { BOTH_ROLES, createRequestedStay, createWalkWithEvents } from './fixture.js';

const TIME_CURSOR = { cursor: `4102444800000_${randomUUID()}` };
const BOARDING = { serviceType: 'boarding' };
const SEARCH_FILTERS = {
  ...{ ...BOARDING, startDate: '2027-03-01', endDate: '2027-03-03', lat: 43.65, lng: -79.38, radiusKm: 25 },
  ...{ minRateCents: 0, maxRateCents: 9000, acceptsLargeDogs: true, hasYard: false, noOtherPets: false },
  ...{ sort: 'distance', cursor: `distance_0_0_${randomUUID()}` },
};
const DOG = {
  ...{ name: 'Juno', breed: 'Beagle', birthDate: '2022-04-01', weightKg: 12, sex: 'female', fixed: true },
  ...{ notes: 'Shy', medicalNotes: 'None', photoId: null },
};
const PROFILE = {
  ...{ displayName: 'Alex Roy', phone: '416 555 0123', city: 'Toronto', postalCode: 'M5W 1E6' },
  ...{ photoId: null, roles: ['owner'], mutedTopics: ['messages'] },
};

/** A request by the fixture's user `callerName`, with `input`. */
const buildOwnRequest = (callerName, input) => (fixture) => ({ caller: fixture[callerName], input });

/** A request by `callerName` whose `:id` is that of the fixture's `recordName`. */
const buildRecordRequest = (callerName, recordName, input) => (fixture) => ({
  caller: fixture[callerName],
  params: { id: fixture[recordName].id },
  input,
});

const buildNewOwnerRequest =
  (input) =>
  async ({ backend }) => {
    const caller = await addOwner(backend);
    return { caller, params: { id: caller.dogs[0].id, reference: caller.cardId }, input };
  };

const buildApplicationRequest =
  (addCaller) =>
  async ({ backend }) => {
    const caller = await addCaller(backend);
    return { caller, input: caller.application };
  };

const buildQuoteRequest =
  (buildInput) =>
  async ({ backend, sitter }) => {
    const caller = await addOwner(backend);
    return { caller, input: buildInput(caller, sitter) };
  };
const buildStayQuote = buildQuoteRequest((owner, sitter) =>
  buildStayInput(owner, sitter, { startDate: '2027-03-01', endDate: '2027-03-03' }),
);
const buildWalkQuote = buildQuoteRequest((owner) => buildWalkInput(owner));

const buildPurchase = (path, buildQuote) => async (fixture) => {
  const { caller, input } = await buildQuote(fixture);
  return { caller, input: await buildRequestBody(caller, path, { ...input, notes: 'Pulls a little' }) };
};

async function buildSitterAnswer({ backend }) {
  const { owner, sitter, stay } = await createRequestedStay(backend);
  return { caller: sitter, otherParty: owner, params: { id: stay.id } };
}

async function buildCancellation({ backend }) {
  const { owner, stay } = await createRequestedStay(backend);
  return { caller: owner, params: { id: stay.id }, input: { expectedRefundCents: stay.totalCents } };
}

const buildAccessChange = ({ owner, walker, walk }) => ({
  caller: owner,
  otherParty: walker,
  params: { id: walk.id },
  input: { address: '52 Palmerston Avenue', accessInstructions: 'Lockbox by the side door, code 9035' },
});

async function buildReview({ backend }) {
  const walker = await addWalker(backend, BOTH_ROLES);
  const { owner, walk } = await createWalkWithEvents(backend, ['start', 'end'], { walker });
  return { caller: owner, otherParty: walker, input: { bookingId: walk.id, rating: 4, text: 'Friendly' } };
}

async function buildUpload({ owner }) {
  const input = new FormData();
  input.append('photo', new Blob([await createSolidImage().toBuffer()]), 'dog.jpg');
  return { caller: owner, input };
}

async function buildPhotoRequest({ backend, owner }) {
  const { id, url } = photoLinks(backend.ctx, await addPhoto(backend, owner.id));
  return { params: { id }, input: Object.fromEntries(new URL(url).searchParams) };
}

async function buildRefresh({ backend }) {
  const { refreshToken } = await (await addOwner(backend)).getTokens();
  return { input: { refreshToken } };
}

const buildSocialSignIn = async ({ backend }) => ({
  input: await buildSocialInput(backend.issuer, createUniqueEmail()),
});

const buildChatRequest =
  (input) =>
  ({ sitter, chat }) => ({ caller: sitter, params: chat.participants, input });

const buildMessage = ({ owner, chat }) => ({
  caller: owner,
  params: { name: 'message.send' },
  input: chat.buildMessage('Hello', { photoId: null }),
});

const buildTicket = ({ owner, stay }) => ({
  caller: owner,
  input: { priority: 'normal', bookingId: stay.id, body: 'Can I bring a crate?' },
});

const CALENDAR_CHANGE = { ...BOARDING, from: '2027-08-01', to: '2027-08-05', available: true };
const WALK_HOURS = {
  slots: [{ weekday: 4, startTime: '06:00', endTime: '22:00' }],
  datesOff: ['2027-02-01'],
};

// prettier-ignore
export const API_CASES = {
  'GET /health':                 { access: 'public', build: () => ({}) },
  'GET /config':                 { access: 'public', build: () => ({}) },
  'GET /cityconfig':             { access: 'public', build: () => ({}) },
  'POST /auth/login':            { access: 'public', build: () => ({ input: { email: createUniqueEmail(), code: undefined } }) },
  'POST /auth/social':           { access: 'public', build: buildSocialSignIn },
  'POST /auth/refresh':          { access: 'public', build: buildRefresh },
  'GET /photos/:id/display':     { access: 'public', build: buildPhotoRequest },
  'GET /photos/:id/thumb':       { access: 'public', build: buildPhotoRequest },

  'POST /auth/logout':           { access: 'user', stranger: null, build: buildNewOwnerRequest() },
  'DELETE /me':                  { access: 'user', stranger: null, build: buildNewOwnerRequest() },
  'GET /me':                     { access: 'user', stranger: 200, build: buildOwnRequest('owner') },
  'PATCH /me':                   { access: 'user', stranger: 200, build: buildNewOwnerRequest(PROFILE) },
  'POST /photos':                { access: 'user', stranger: 201, build: buildUpload },

  'GET /dogs':                   { access: 'owner', stranger: 200, build: buildOwnRequest('owner') },
  'POST /dogs':                  { access: 'owner', stranger: 201, build: buildNewOwnerRequest(DOG) },
  'PUT /dogs/:id':               { access: 'owner', stranger: 404, build: buildNewOwnerRequest(DOG) },
  'DELETE /dogs/:id':            { access: 'owner', stranger: 404, build: buildNewOwnerRequest() },
  'GET /cards':                  { access: 'owner', stranger: 200, build: buildOwnRequest('owner') },
  'GET /cards/setup-link':       { access: 'owner', stranger: 200, build: buildOwnRequest('owner') },
  'DELETE /cards/:reference':    { access: 'owner', stranger: 404, build: buildNewOwnerRequest() },

  'GET /providers/search':       { access: 'owner', stranger: 200, build: buildOwnRequest('owner', SEARCH_FILTERS) },
  'GET /providers/search/pins':  { access: 'owner', stranger: 200, build: buildOwnRequest('owner', SEARCH_FILTERS) },
  'GET /providers/:id':          { access: 'user', stranger: 200, build: buildRecordRequest('owner', 'sitter') },
  'GET /providers/:id/reviews':  { access: 'user', stranger: 200, build: buildRecordRequest('owner', 'walker', TIME_CURSOR) },
  'GET /providers/:id/availability': { access: 'user', stranger: 200, build: buildRecordRequest('owner', 'sitter', BOARDING) },

  'GET /application':            { access: 'provider', stranger: 200, build: buildOwnRequest('sitter') },
  'GET /application/status':     { access: 'provider', stranger: 200, build: buildOwnRequest('sitter') },
  'PUT /application/draft':      { access: 'provider', stranger: 409, build: buildApplicationRequest(addApplicant) },
  'POST /application/submit':    { access: 'provider', stranger: 409, build: buildApplicationRequest(addApplicant) },
  'PUT /application/listing':    { access: 'provider', stranger: 422, build: buildApplicationRequest(addPendingApplicant) },
  'GET /availability':           { access: 'provider', stranger: 200, build: buildOwnRequest('sitter', BOARDING) },
  'PATCH /availability':         { access: 'provider', stranger: 200, build: buildOwnRequest('sitter', CALENDAR_CHANGE) },
  'GET /availability/services':  { access: 'provider', stranger: 200, build: buildOwnRequest('sitter') },
  'GET /availability/walk':      { access: 'provider', stranger: 200, build: buildOwnRequest('walker') },
  'PUT /availability/walk':      { access: 'provider', stranger: 200, build: buildOwnRequest('walker', WALK_HOURS) },
  'GET /payouts':                { access: 'provider', stranger: 200, build: buildOwnRequest('walker', TIME_CURSOR) },
  'GET /payouts/bank':           { access: 'provider', stranger: 200, build: buildOwnRequest('walker') },
  'GET /payouts/setup-link':     { access: 'provider', stranger: 200, build: buildOwnRequest('walker') },

  'GET /bookings':               { access: 'user', stranger: 200, build: buildOwnRequest('walker', { role: 'provider', view: 'past', ...TIME_CURSOR }) },
  'POST /bookings/quote':        { access: 'owner', stranger: 422, build: buildStayQuote },
  'POST /bookings':              { access: 'owner', stranger: 422, build: buildPurchase('/bookings', buildStayQuote) },
  'GET /bookings/:id':           { access: 'user', stranger: 404, build: buildRecordRequest('sitter', 'stay') },
  'POST /bookings/:id/accept':   { access: 'provider', stranger: 404, otherParty: 403, build: buildSitterAnswer },
  'POST /bookings/:id/decline':  { access: 'provider', stranger: 404, otherParty: 403, build: buildSitterAnswer },
  'POST /bookings/:id/cancel':   { access: 'user', stranger: 404, build: buildCancellation },
  'GET /bookings/:id/access':    { access: 'user', stranger: 404, build: buildRecordRequest('walker', 'walk') },
  'PUT /bookings/:id/access':    { access: 'owner', stranger: 404, otherParty: 403, build: buildAccessChange },
  'POST /walks/quote':           { access: 'owner', stranger: 422, build: buildWalkQuote },
  'POST /walks':                 { access: 'owner', stranger: 422, build: buildPurchase('/walks', buildWalkQuote) },
  'GET /walks/:id':              { access: 'user', stranger: 404, build: buildRecordRequest('owner', 'walk') },
  'POST /reviews':               { access: 'owner', stranger: 404, otherParty: 403, build: buildReview },

  'POST /events/:name':          { access: 'user', stranger: 404, build: buildMessage },
  'GET /conversations':          { access: 'user', stranger: 200, build: buildOwnRequest('sitter', TIME_CURSOR) },
  'GET /conversations/unread-count': { access: 'user', stranger: 200, build: buildOwnRequest('sitter') },
  'GET /conversations/:ownerId/:providerId': { access: 'user', stranger: 404, build: buildChatRequest() },
  'GET /conversations/:ownerId/:providerId/messages': { access: 'user', stranger: 404, build: buildChatRequest({ cursor: 99 }) },
  'GET /notices':                { access: 'user', stranger: 200, build: buildOwnRequest('owner', { cursor: 99_999 }) },
  'GET /notices/unread-count':   { access: 'user', stranger: 200, build: buildOwnRequest('owner') },
  'POST /notices/read':          { access: 'user', stranger: 204, build: buildOwnRequest('owner', { throughId: 1 }) },
  'GET /tickets':                { access: 'user', stranger: 200, build: buildOwnRequest('owner', TIME_CURSOR) },
  'GET /tickets/bookings':       { access: 'user', stranger: 200, build: ({ owner, stay }) => ({ caller: owner, input: { bookingId: stay.id } }) },
  'POST /tickets':               { access: 'user', stranger: 404, build: buildTicket },
};
