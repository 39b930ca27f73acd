import { randomUUID } from 'node:crypto';
import { createBooks, decide, declined } from './books.js';

export const TEST_CARDS = {
  visa: { brand: 'Visa', last4: '4242', declines: null, note: 'Always works' },
  mastercard: { brand: 'Mastercard', last4: '4444', declines: null, note: 'Always works' },
  refused: { brand: 'Visa', last4: '0002', declines: 'hold', note: 'Declines every hold' },
  unpaid: {
    brand: 'Visa',
    last4: '0341',
    declines: 'capture',
    note: 'Takes the hold, then declines the charge',
  },
};

export const TEST_BANKS = {
  open: { label: 'Chequing ending 6789', declines: false, note: 'Takes every payout' },
  closed: { label: 'Savings ending 1116', declines: true, note: 'Closed, so payouts fail' },
};

/** A card processor that keeps its books in `db`, and can be told to decline, stall or lose a reply. */
export async function createStandInProcessor({ db, clock, pagesUrl }) {
  await createBooks(db);
  const faults = { hold: [], capture: [], release: [], refund: [], payout: [] };

  const operation =
    (kind) =>
    async ({ key, bookingId, amountCents, target }) => {
      const fault = faults[kind].shift();
      if (fault === 'unreachable') throw new Error('The processor could not be reached.');
      await fault?.stall?.();
      const forced =
        fault === 'decline' &&
        declined('declined', kind === 'hold' ? 'Your card was declined.' : 'The processor declined it.');
      const answer = await decide(db, { key, kind, bookingId, amountCents, target, at: clock.now() }, forced);
      if (fault === 'loseReply') throw new Error('The processor’s reply was lost.');
      return answer;
    };

  return {
    ...Object.fromEntries(Object.keys(faults).map((kind) => [kind, operation(kind)])),
    cardSetupLink: async ({ ownerId }) => `${pagesUrl}/processor/cards/${ownerId}`,
    bankSetupLink: async ({ providerId }) => `${pagesUrl}/processor/banks/${providerId}`,
    listCards: async ({ ownerId }) =>
      db('processor.cards')
        .where({ ownerId, removed: false })
        .orderBy('position', 'desc')
        .select('id', 'brand', 'last4'),
    removeCard: async ({ ownerId, cardId }) =>
      void (await db('processor.cards').where({ ownerId, id: cardId }).update({ removed: true })),
    findBankAccount: async ({ providerId }) =>
      (await db('processor.banks').where({ providerId }).orderBy('position', 'desc').first('id', 'label')) ??
      null,

    // The rest is not part of the interface: it is what a person on the processor's pages, or a bad day, would do.

    async addCard(ownerId, name = 'visa') {
      const { note, ...card } = { ...TEST_CARDS[name], id: `card_${randomUUID()}` };
      await db('processor.cards').insert({ ...card, ownerId });
      return card.id;
    },

    async addBank(providerId, name = 'open') {
      const { note, ...bank } = { ...TEST_BANKS[name], id: `bank_${randomUUID()}` };
      await db('processor.banks').insert({ ...bank, providerId });
      return bank.id;
    },

    /** `fault` is 'decline', 'loseReply' (done, but no answer) or 'unreachable' (not done, and no answer). */
    failNext: (kind, fault) => void faults[kind].push(fault),

    /** The next such call waits: `reached` resolves when it arrives, and `resume()` lets it go on. */
    stallNext(kind) {
      let resume;
      const resumed = new Promise((resolve) => (resume = resolve));
      const reached = new Promise((arrive) => faults[kind].push({ stall: () => (arrive(), resumed) }));
      return { reached, resume };
    },

    /** What was really done for a booking, as `{ hold: [cents, …], capture: […], … }`. */
    async getApprovedAmounts(bookingId) {
      const amounts = {};
      for (const { kind, amountCents } of await db('processor.entries')
        .where({ bookingId, status: 'approved' })
        .orderBy('at')) {
        (amounts[kind] ??= []).push(amountCents);
      }
      return amounts;
    },
  };
}
