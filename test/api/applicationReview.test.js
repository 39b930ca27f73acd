import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PAGE_SIZE } from '@maplehound/rules/limits';
import {
  ALL_CHECKS,
  BIO,
  addApplicant,
  addPendingApplicant,
  editListing,
  getApproval,
  getListing,
  openReview,
  postDecision,
} from '../helpers/applications.js';
import { startSharedBackend } from '../helpers/sharedBackend.js';
import { addCareAgent, addOwner, addPhoto, addSitter } from '../helpers/users.js';

const backend = await startSharedBackend();
const agent = await addCareAgent(backend);
const owner = await addOwner(backend);
const REJECTION = { reason: 'Please add a photo of your yard.' };

const isListed = async (provider) => (await owner.get(`/providers/${provider.id}`)).status === 200;
const isInList = async (list, provider) =>
  (await agent.get(`/applications?list=${list}`)).text.includes(provider.id);

test('approval lists the provider and removes them from the pending list', async () => {
  const applicant = await addPendingApplicant(backend);
  assert.deepEqual([await isListed(applicant), await isInList('pending', applicant)], [false, true]);
  await postDecision(agent, applicant, 'approve', ALL_CHECKS);
  assert.deepEqual([await isListed(applicant), await isInList('pending', applicant)], [true, false]);
});

test('approval records the agent and the vetting checks', async () => {
  const applicant = await addPendingApplicant(backend);
  await postDecision(agent, applicant, 'approve', ALL_CHECKS);
  assert.deepEqual(
    await backend.db('providerProfiles').where({ userId: applicant.id }).first('approvedBy', 'vettingChecks'),
    { approvedBy: agent.id, vettingChecks: ['identity', 'background', 'bonding'] },
  );
});

test('approval with a missing check is a 422', async () => {
  const applicant = await addPendingApplicant(backend);
  const response = await postDecision(agent, applicant, 'approve', { identity: 'true', background: 'true' });
  assert.deepEqual([response.status, await isListed(applicant)], [422, false]);
});

test('rejection with a blank reason is a 422', async () => {
  const applicant = await addPendingApplicant(backend);
  assert.equal((await postDecision(agent, applicant, 'reject', { reason: ' ' })).status, 422);
});

test('a rejected applicant gets the reason in the status and in a notice', async () => {
  const applicant = await addPendingApplicant(backend);
  await postDecision(agent, applicant, 'reject', REJECTION);
  const { status, reason } = await getApproval(applicant);
  assert.deepEqual([status, reason], ['rejected', REJECTION.reason]);
  const notice = await backend
    .db('notices')
    .where({ userId: applicant.id, kind: 'applicationRejected' })
    .first();
  assert.deepEqual(notice.details, REJECTION);
});

test('resubmitting after a rejection clears the reason', async () => {
  const applicant = await addPendingApplicant(backend);
  await postDecision(agent, applicant, 'reject', REJECTION);
  const { status, reason } = await applicant.ok.post('/application/submit', applicant.application);
  assert.deepEqual([status, reason], ['pending', null]);
});

test('of two agents deciding at once, one wins and the other is told', async () => {
  const applicant = await addPendingApplicant(backend);
  const postAsFirst = await openReview(agent, applicant);
  const postAsSecond = await openReview(await addCareAgent(backend, 'Kim Roy'), applicant);
  const responses = await Promise.all([
    postAsFirst('approve', ALL_CHECKS),
    postAsSecond('reject', REJECTION),
  ]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [303, 409]);
  assert.match(responses.find(({ status }) => status === 409).text, /Another agent acted first/);
  assert.equal((await backend.db('agentActions').where({ subjectId: applicant.id })).length, 1);
});

for (const [field, changeField] of [
  ['bio', (applicant) => editListing(applicant, { bio: `${BIO} Pay me in cash.` })],
  ['name', (applicant) => applicant.ok.patch('/me', { displayName: 'Someone Else' })],
]) {
  test(`approval is refused if the ${field} changed after the page was opened`, async () => {
    const applicant = await addPendingApplicant(backend);
    const postFromStalePage = await openReview(agent, applicant);
    await changeField(applicant);
    assert.match((await postFromStalePage('approve', ALL_CHECKS)).text, /changed after you opened it/);
    assert.equal(await isListed(applicant), false);
  });
}

test('a new bio goes live and flags the provider for re-review', async () => {
  const sitter = await addSitter(backend);
  await editListing(sitter, { bio: BIO });
  assert.equal((await owner.ok.get(`/providers/${sitter.id}`)).bio, BIO);
  assert.equal(await isInList('flagged', sitter), true);
});

test('the re-review page compares with the last reviewed content after several edits', async () => {
  const sitter = await addSitter(backend);
  const { bio, photos } = await getListing(sitter);
  const photoId = await addPhoto(backend, sitter.id);
  await editListing(sitter, { bio: `${BIO} First edit.` });
  await editListing(sitter, { bio: BIO, photos: [...photos.slice(1), { id: photoId }] });

  const { text } = await agent.get(`/applications/${sitter.id}`);
  const expectedOrder = ['Before', bio, 'Now', BIO, 'Added photos', photoId, 'Removed photos', photos[0].id];
  assert.match(text, new RegExp(expectedOrder.join('.*'), 's'));
});

test('new rates and a new cover do not flag the provider', async () => {
  const sitter = await addSitter(backend);
  const photos = (await getListing(sitter)).photos.toReversed();
  const { body } = await editListing(sitter, {
    photos,
    offers: { boarding: { active: true, rateCents: 6000 } },
  });
  assert.equal(body.needsReview, false);
});

test('restoring the reviewed bio clears the flag', async () => {
  const sitter = await addSitter(backend);
  const { bio } = await getListing(sitter);
  await editListing(sitter, { bio: BIO });
  assert.equal((await editListing(sitter, { bio })).body.needsReview, false);
});

test('approving changes clears the flag only for the content that the agent saw', async () => {
  const sitter = await addSitter(backend);
  await editListing(sitter, { bio: BIO });
  const postFromStalePage = await openReview(agent, sitter);
  await editListing(sitter, { bio: `${BIO} Pay me in cash.` });

  assert.equal((await postFromStalePage('approve-changes')).status, 409);
  assert.equal((await postDecision(agent, sitter, 'approve-changes')).status, 303);
  assert.equal((await getApproval(sitter)).needsReview, false);
});

test('markup in an application is escaped on the care page', async () => {
  const applicant = await addPendingApplicant(backend, { displayName: '<b>Rex</b>' });
  await editListing(applicant, { bio: `${BIO} <b>Rex</b>`, address: '<b>Rex</b> Road' });
  const { text } = await agent.get(`/applications/${applicant.id}`);
  assert.match(text, /&lt;b&gt;Rex/);
  assert.doesNotMatch(text, /<b>Rex/);
});

test('the care page does not show an unsubmitted draft', async () => {
  const applicant = await addApplicant(backend);
  await applicant.ok.put('/application/draft', applicant.application);
  const { text } = await agent.get(`/applications/${applicant.id}`);
  assert.match(text, /Not submitted yet/);
  assert.doesNotMatch(text, /Brunswick/);
});

test('the care page of a user who is not a provider is a 404', async () => {
  assert.equal((await agent.get(`/applications/${owner.id}`)).status, 404);
});

test('an applicant’s access token cannot approve the application', async () => {
  const applicant = await addPendingApplicant(backend);
  const { accessToken } = await applicant.getTokens();
  const headers = { cookie: `care_session=${accessToken}`, authorization: `Bearer ${accessToken}` };
  const response = await agent.post(`/applications/${applicant.id}/approve`, ALL_CHECKS, headers);
  assert.deepEqual([response.location, await isListed(applicant)], ['/care/sign-in', false]);
});

test('the pending list shows each application once across its pages', async () => {
  const applicants = await Promise.all(
    Array.from({ length: PAGE_SIZE + 1 }, () => addPendingApplicant(backend)),
  );
  const pages = await Promise.all([1, 2].map((number) => agent.get(`/applications?page=${number}`)));
  assert.match(pages[0].text, /page=2/);
  for (const { id } of applicants) assert.equal(pages.filter(({ text }) => text.includes(id)).length, 1);
});

test('a new portrait after approval flags the profile, and is shown to the agent as an added photo', async () => {
  const sitter = await addSitter(backend);
  const photoId = await addPhoto(backend, sitter.id);
  await sitter.ok.patch('/me', { photoId });
  assert.equal((await getApproval(sitter)).needsReview, true);
  assert.match((await agent.get(`/applications/${sitter.id}`)).text, new RegExp(`${photoId}.*Added photo 1`));
});

test('saving an unchanged listing keeps the flag for a new portrait', async () => {
  const sitter = await addSitter(backend);
  await sitter.ok.patch('/me', { photoId: await addPhoto(backend, sitter.id) });
  assert.equal((await editListing(sitter, {})).body.needsReview, true);
});

test('a new portrait before approval does not flag the profile', async () => {
  const applicant = await addPendingApplicant(backend);
  await applicant.ok.patch('/me', { photoId: await addPhoto(backend, applicant.id) });
  assert.equal((await getApproval(applicant)).needsReview, false);
});
