// Refunds and releases target the reference of a capture or a hold, so they do not need the card.
const ERASED_CARD = { id: null, brand: 'Card', last4: '••••' };

/** Erases the personal fields of the bookings of `ownerId`. Amounts, dates and dog names remain. */
export const eraseBookingDetails = (tx, ownerId) =>
  tx.db('bookings').where({ ownerId }).update({ notes: '', sealedAccess: null, card: ERASED_CARD });
