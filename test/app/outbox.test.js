import { MINUTE } from '@maplehound/rules/time';
import { ApiError } from '../../app/src/api/errors';
import { createOutbox } from '../../app/src/outbox/outbox';
import { createMemoryPhotoStore, createMemoryStorage } from './standIns/storage';

function createTestOutbox({ storage = createMemoryStorage(), userId = 'user-1' } = {}) {
  const sendBatch = jest.fn().mockResolvedValue({});
  const outbox = createOutbox({ userId, storage, photoStore: createMemoryPhotoStore(), sendBatch });
  return {
    outbox,
    storage,
    sendBatch,
    addItem: (id, fields) =>
      outbox.addItem({ id, lane: 'default', event: 'walk.event', payload: {}, ...fields }),
    getSentIds: () => sendBatch.mock.calls.map(([batch]) => batch[0].id),
  };
}

const neverResolve = () => new Promise(() => {});

test.each([0, 429, 503])('status %i is retried with backoff, in order', async (status) => {
  const { addItem, sendBatch, getSentIds } = createTestOutbox();
  sendBatch.mockRejectedValue(new ApiError(status));
  await addItem('first');
  await addItem('second');
  await jest.advanceTimersByTimeAsync(0);
  sendBatch.mockReset().mockResolvedValue({});
  await jest.advanceTimersByTimeAsync(MINUTE);

  expect(getSentIds()).toEqual(['first', 'second']);
});

test('status 401 pauses the queue and keeps the item', async () => {
  const { outbox, addItem, sendBatch } = createTestOutbox();
  sendBatch.mockRejectedValue(new ApiError(401));
  await addItem('first');
  await jest.advanceTimersByTimeAsync(10 * MINUTE);

  expect(sendBatch).toHaveBeenCalledTimes(1);
  expect(outbox.items.get()).toEqual([expect.not.objectContaining({ failure: expect.anything() })]);
});

test('status 422 marks the item as failed, and the lane continues', async () => {
  const { outbox, addItem, sendBatch, getSentIds } = createTestOutbox();
  sendBatch.mockRejectedValueOnce(new ApiError(422, { message: 'Invalid.' }));
  await addItem('first');
  await addItem('second');
  await outbox.flush();

  expect(getSentIds()).toEqual(['first', 'second']);
  expect(outbox.items.get()).toMatchObject([{ id: 'first', failure: 'Invalid.' }]);
});

test('an item stays in storage until it is acknowledged', async () => {
  const { addItem, sendBatch, storage } = createTestOutbox();
  sendBatch.mockImplementation(neverResolve);
  await addItem('first');
  expect(await storage.getAllKeys()).toHaveLength(1);

  await createTestOutbox({ storage }).outbox.flush();
  expect(await storage.getAllKeys()).toEqual([]);
});

test('a stalled lane does not delay another lane', async () => {
  const { addItem, sendBatch, getSentIds } = createTestOutbox();
  sendBatch.mockImplementationOnce(neverResolve);
  await addItem('photo', { lane: 'photos' });
  await addItem('pee');

  expect(getSentIds()).toEqual(['photo', 'pee']);
});

test('an item is not sent before its dependsOnId', async () => {
  const { addItem, sendBatch, getSentIds } = createTestOutbox();
  sendBatch.mockImplementationOnce(neverResolve);
  await addItem('start');
  await addItem('photo', { lane: 'photos', dependsOnId: 'start' });

  expect(getSentIds()).toEqual(['start']);
});

test('queued points are sent in batches of at most 200', async () => {
  const { addItem, sendBatch, storage } = createTestOutbox();
  sendBatch.mockImplementation(neverResolve);
  for (let index = 0; index < 450; index += 1) await addItem(`point-${index}`, { event: 'walk.point' });

  const relaunched = createTestOutbox({ storage });
  await relaunched.outbox.flush();
  expect(relaunched.sendBatch.mock.calls.map(([batch]) => batch.length)).toEqual([200, 200, 50]);
});
