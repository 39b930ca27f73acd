// Cards live with the processor. We see only a reference, the brand and the last four digits.
import { WAITING_STATUSES } from '@maplehound/rules/bookingStates';
import { activeBookingsOf } from '../bookings/records.js';
import { conflict } from '../core/errors.js';
import { askProcessor } from './processor.js';

const UNCAPTURED_STATUSES = ['authorizing', ...WAITING_STATUSES];

export async function listCards(ctx, ownerId) {
  const cards = await askProcessor(ctx, 'listCards', { ownerId });
  return cards.map(({ id, brand, last4 }) => ({ id, brand, last4 }));
}

export const findCard = async (ctx, ownerId, cardId) =>
  (await listCards(ctx, ownerId)).find((card) => card.id === cardId);

/** Rejects with 409 while a booking on `cardId` is uncaptured, because a lapsed hold is placed again on it. */
export async function removeCard(ctx, ownerId, cardId) {
  const uncapturedBooking = await activeBookingsOf(ctx, { ownerId })
    .whereIn('status', UNCAPTURED_STATUSES)
    .whereJsonSupersetOf('card', { id: cardId })
    .first('id');
  if (uncapturedBooking) {
    throw conflict(
      'card_in_use',
      'This card has a hold for a request that’s still waiting. You can remove it once that request is confirmed or cancelled.',
    );
  }
  await askProcessor(ctx, 'removeCard', { ownerId, cardId });
}

export async function removeAllCards(ctx, ownerId) {
  for (const card of await listCards(ctx, ownerId)) await removeCard(ctx, ownerId, card.id);
}

export const cardSetupLink = (ctx, ownerId) => askProcessor(ctx, 'cardSetupLink', { ownerId });
