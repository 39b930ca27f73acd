import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY } from '@maplehound/rules/time';
import { addApplicant, editListing, getListing, postDecision } from '../helpers/applications.js';
import { createStartedWalk } from '../helpers/bookings.js';
import { overlapWithTransaction } from '../helpers/locks.js';
import { createChat } from '../helpers/messages.js';
import { startSharedBackend } from '../helpers/sharedBackend.js';
import { addCareAgent, addOwner, addSitter, createSolidImage } from '../helpers/users.js';

const backend = await startSharedBackend();

async function uploadPhoto(user, id = randomUUID()) {
  const form = new FormData();
  form.append('id', id);
  form.append('photo', new Blob([await createSolidImage().toBuffer()]));
  return (await user.ok.post('/photos', form)).id;
}

async function existsAfterDays(id, dayCount) {
  await backend.sweepAt(+backend.clock.now() + dayCount * DAY);
  return Boolean(await backend.db('photos').where({ id }).first('id'));
}

const setDogPhoto = (owner, photoId) => owner.put(`/dogs/${owner.dogs[0].id}`, { ...owner.dogs[0], photoId });

test('an upload that is never attached is erased after 7 days', async () => {
  const photoId = await uploadPhoto(await addOwner(backend));
  assert.equal(await existsAfterDays(photoId, 6), true);
  assert.equal(await existsAfterDays(photoId, 1), false);
});

test('a repeated upload restarts the 7 days', async () => {
  const owner = await addOwner(backend);
  const photoId = await uploadPhoto(owner);
  backend.clock.advance(6 * DAY);
  await uploadPhoto(owner, photoId);
  assert.equal(await existsAfterDays(photoId, 6), true);
});

test('a portrait is kept until it is removed', async () => {
  const owner = await addOwner(backend);
  const photoId = await uploadPhoto(owner);
  await owner.ok.patch('/me', { photoId });
  assert.equal(await existsAfterDays(photoId, 7), true);
  await owner.ok.patch('/me', { photoId: null });
  assert.equal(await existsAfterDays(photoId, 7), false);
});

test('a dog’s photo is kept until the dog is deleted', async () => {
  const owner = await addOwner(backend);
  const photoId = await uploadPhoto(owner);
  await setDogPhoto(owner, photoId);
  assert.equal(await existsAfterDays(photoId, 7), true);
  await owner.ok.delete(`/dogs/${owner.dogs[0].id}`);
  assert.equal(await existsAfterDays(photoId, 7), false);
});

test('a photo in an application draft is kept', async () => {
  const applicant = await addApplicant(backend);
  const id = await uploadPhoto(applicant);
  await applicant.ok.put('/application/draft', { photos: [{ id }] });
  assert.equal(await existsAfterDays(id, 7), true);
});

test('a listing photo is kept until an agent has reviewed its removal', async () => {
  const [sitter, agent] = await Promise.all([addSitter(backend), addCareAgent(backend)]);
  const { photos } = await getListing(sitter);
  const id = await uploadPhoto(sitter);
  await editListing(sitter, { photos: [...photos, { id }] });
  await postDecision(agent, sitter, 'approve-changes');
  assert.equal(await existsAfterDays(id, 7), true);
  await editListing(sitter, { photos });
  assert.equal(await existsAfterDays(id, 7), true);
  await postDecision(agent, sitter, 'approve-changes');
  assert.equal(await existsAfterDays(id, 7), false);
});

test('a photo in a message is kept', async () => {
  const { owner, sendMessage } = await createChat(backend);
  const photoId = await uploadPhoto(owner);
  await sendMessage(owner, '', { photoId });
  assert.equal(await existsAfterDays(photoId, 7), true);
});

test('a walk photo is kept until the dog’s owner deletes their account', async () => {
  const { owner, walker, sendWalkEvent } = await createStartedWalk(backend);
  const photoId = await uploadPhoto(walker);
  await sendWalkEvent('photo', +backend.clock.now(), { photoId });
  await sendWalkEvent('end');
  assert.equal(await existsAfterDays(photoId, 7), true);
  await owner.ok.delete('/me');
  assert.equal(await existsAfterDays(photoId, 7), false);
});

test('attaching a photo while it is being erased is a 422', async () => {
  const owner = await addOwner(backend);
  const id = await uploadPhoto(owner);
  const { status } = await overlapWithTransaction(
    backend,
    (tx) => tx.db('photos').where({ id }).delete(),
    () => setDogPhoto(owner, id),
  );
  assert.equal(status, 422);
});
