// Cards live with the processor. We see only a reference, the brand and the last four digits.
import { askProcessor } from './processor.js';

export async function listCards(ctx, ownerId) {
  const cards = await askProcessor(ctx, 'listCards', { ownerId });
  return cards.map(({ id, brand, last4 }) => ({ id, brand, last4 }));
}

export const findCard = async (ctx, ownerId, cardId) =>
  (await listCards(ctx, ownerId)).find((card) => card.id === cardId);

export const removeCard = (ctx, ownerId, cardId) => askProcessor(ctx, 'removeCard', { ownerId, cardId });

export const cardSetupLink = (ctx, ownerId) => askProcessor(ctx, 'cardSetupLink', { ownerId });
