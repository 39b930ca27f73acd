import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY } from '@maplehound/rules/time';
import sharp from 'sharp';
import { requestStay } from '../helpers/bookings.js';
import { addOwner, addSitter, createSolidImage } from '../helpers/users.js';
import { startSharedBackend } from '../helpers/sharedBackend.js';

const backend = await startSharedBackend();
const DOG = {
  name: 'Zoë 🐶',
  breed: 'Mixed',
  birthDate: '2021-06-01',
  weightKg: '12,5',
  sex: 'female',
  fixed: true,
};

function upload(person, bytes, id) {
  const form = new FormData();
  if (id) form.set('id', id);
  form.set('photo', new Blob([bytes], { type: 'image/jpeg' }), 'dog.jpg');
  return person.post('/photos', form);
}

test('a dog is added, changed and deleted by its owner only', async () => {
  const [owner, stranger] = [await addOwner(backend, { dogs: [] }), await addOwner(backend)];
  const dog = await owner.ok.post('/dogs', DOG);
  assert.deepEqual([dog.name, dog.birthDate, dog.weightKg], ['Zoë 🐶', '2021-06-01', 12.5]);
  assert.equal((await stranger.put(`/dogs/${dog.id}`, DOG)).status, 404);
  assert.equal((await stranger.delete(`/dogs/${dog.id}`)).status, 404);
  assert.equal((await owner.ok.put(`/dogs/${dog.id}`, { ...DOG, name: 'Rex' })).name, 'Rex');
  await owner.ok.delete(`/dogs/${dog.id}`);
  assert.deepEqual(await owner.ok.get('/dogs'), []);
});

test('a 422 names each bad field', async () => {
  const owner = await addOwner(backend);
  const { status, body } = await owner.post('/dogs', {
    ...DOG,
    name: 'x'.repeat(41),
    birthDate: '2021-02-30',
    weightKg: 'heavy',
  });
  assert.equal(status, 422);
  assert.deepEqual(Object.keys(body.fields).sort(), ['birthDate', 'name', 'weightKg']);
  assert.match(
    (await owner.post('/dogs', { ...DOG, birthDate: '2027-01-08' })).body.fields.birthDate,
    /future/,
  );
});

test('a dog in an active booking cannot be deleted, and its history outlives it', async () => {
  const [owner, sitter] = [await addOwner(backend), await addSitter(backend)];
  const stay = await requestStay(owner, sitter);
  assert.equal((await owner.delete(`/dogs/${owner.dogs[0].id}`)).status, 409);
  await sitter.ok.post(`/bookings/${stay.id}/decline`);
  await owner.ok.delete(`/dogs/${owner.dogs[0].id}`);
  assert.equal((await owner.ok.get(`/bookings/${stay.id}`)).dogs[0].name, 'Biscuit');
});

test('I7: a sideways photo with GPS tags is stored upright with none', async () => {
  const sideways = await createSolidImage(300, 200)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '43/1 39/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  assert.ok((await sharp(sideways).metadata()).exif);
  const { body } = await upload(await addOwner(backend), sideways);
  for (const url of [body.url, body.thumbUrl]) {
    const { width, height, exif } = await sharp(await (await fetch(url)).arrayBuffer()).metadata();
    assert.deepEqual({ width, height, exif }, { width: 200, height: 300, exif: undefined });
  }
});

test('I7: a text file named dog.jpg is refused with the reason, and so is an SVG', async () => {
  const owner = await addOwner(backend);
  for (const content of ['woof', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>']) {
    const { status, body } = await upload(owner, content);
    assert.equal(status, 422);
    assert.match(body.fields.photo, /isn’t a picture/);
  }
});

test('a photo past a limit is refused by that limit’s name', async () => {
  const owner = await addOwner(backend);
  assert.match((await upload(owner, Buffer.alloc(15_000_001))).body.message, /15 MB/);
  assert.match(
    (await upload(owner, await createSolidImage(8000, 6300).toBuffer())).body.message,
    /50 megapixels/,
  );
});

test('a photo’s address is signed, and expires', async () => {
  const { body } = await upload(await addOwner(backend), await createSolidImage().toBuffer());
  assert.equal((await fetch(body.url)).status, 200);
  assert.equal((await fetch(body.url.replace('until=', 'until=1'))).status, 404);
  assert.equal((await fetch(body.url.split('?')[0])).status, 404);
  backend.clock.advance(2 * DAY);
  assert.equal((await fetch(body.url)).status, 404);
});

test('an upload can be repeated under its id, but not taken over', async () => {
  const [owner, other, id, bytes] = [
    await addOwner(backend),
    await addOwner(backend),
    randomUUID(),
    await createSolidImage().toBuffer(),
  ];
  assert.equal((await upload(owner, bytes, id)).body.id, id);
  assert.equal((await upload(owner, bytes, id)).body.id, id);
  assert.equal((await upload(other, bytes, id)).status, 422);
});
