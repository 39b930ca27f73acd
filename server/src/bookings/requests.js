// Quotes and requests, for stays and walks alike. Each kind supplies `draft(ctx, owner, input)`, which checks
// its own rules and names the dogs, place, times and rates. So a quote and its purchase cannot disagree.
import { formatMoney } from '@maplehound/rules/format';
import { priceOf } from '@maplehound/rules/prices';
import { fullRefundEnds } from '@maplehound/rules/refunds';
import { lockUser } from '../accounts/users.js';
import { inTransaction } from '../core/database.js';
import { Refusal, conflict, invalid, unavailable } from '../core/errors.js';
import { localDate, localStamp } from '../core/zones.js';
import { findCard } from '../payments/cards.js';
import { operationsOf, planPayment, resumePayment } from '../payments/operations.js';
import { requireProcessor } from '../payments/processor.js';
import { findBooking } from './records.js';
import { presentPrice, showBooking } from './views.js';

/** A draft with its price, as the columns of a booking. Zone and tax come from where the care happens. */
function priced({ city, dogs, ...terms }) {
  return {
    ...terms,
    ...priceOf({ ...terms, dogCount: dogs.length, taxRate: city.taxRate }),
    city: city.city,
    timeZone: city.timeZone,
    taxName: city.taxName,
    taxRate: city.taxRate,
    startDate: localDate(terms.startAt, city.timeZone),
    endDate: localDate(terms.endAt, city.timeZone),
    dogIds: dogs.map((dog) => dog.id),
    dogs: dogs.map(({ id, name, weightKg }) => ({ id, name, weightKg })),
  };
}

const presentQuote = (terms) => ({
  serviceType: terms.serviceType,
  city: terms.city,
  start: localStamp(terms.startAt, terms.timeZone),
  end: localStamp(terms.endAt, terms.timeZone),
  durationMinutes: terms.durationMinutes ?? null,
  fullRefundEnds: localStamp(fullRefundEnds(terms.startAt), terms.timeZone),
  price: presentPrice(terms),
});

export const quoteRequest = async (ctx, owner, input, draft) =>
  presentQuote(priced(await draft(ctx, owner, input)));

/** Resolves to false if the id is already in use. */
async function insertRequest(tx, owner, input, { draft, card, requestHash, columns }) {
  await lockUser(tx, owner.id);
  if (await findBooking(tx, input.id)) return false;

  const terms = priced(await draft(tx, owner, input));
  if (!card) throw invalid({ cardId: 'Choose one of your cards.' });
  if (terms.totalCents !== input.expectedTotalCents) {
    throw conflict(
      'price_changed',
      `The price has changed to ${formatMoney(terms.totalCents)}. Check it, then request again.`,
      { quote: presentQuote(terms) },
    );
  }
  const [booking] = await tx
    .db('bookings')
    .insert(
      {
        ...terms,
        ...columns,
        id: input.id,
        requestHash,
        ownerId: owner.id,
        status: 'authorizing',
        dogs: JSON.stringify(terms.dogs),
        notes: input.notes,
        card,
        insuranceRef: `${tx.settings.insurancePolicy}-${input.id.slice(-12).toUpperCase()}`,
        createdAt: tx.clock.now(),
      },
      '*',
    )
    .onConflict('id')
    .ignore();
  if (booking) await planPayment(tx, booking);
  return Boolean(booking);
}

async function requireHold(ctx, booking) {
  if (booking.status === 'authorizing') {
    throw unavailable(
      'payment_pending',
      'Your bank hasn’t answered yet. We’ll keep asking and tell you when it does. Trying again won’t place a second hold.',
    );
  }
  if (booking.status === 'failed') {
    const [{ declineMessage }] = await operationsOf(ctx, booking.id);
    throw new Refusal(
      402,
      'card_declined',
      `${declineMessage ?? 'Your card was declined.'} Nothing was booked or charged. Try another card.`,
    );
  }
}

/** Makes the booking and places its hold. The same id and input returns the same booking. */
export async function placeRequest(ctx, owner, input, draft, columns) {
  requireProcessor(ctx);
  // Signed rather than hashed, because the input can hold a short door code.
  const requestHash = ctx.secrets.sign('request', owner.id, JSON.stringify(input, Object.keys(input).sort()));
  const card = await findCard(ctx, owner.id, input.cardId);
  const isNew = await inTransaction(ctx, (tx) =>
    insertRequest(tx, owner, input, { draft, card, requestHash, columns }),
  );
  if (!isNew) {
    const earlier = await findBooking(ctx, input.id);
    if (earlier.requestHash !== requestHash)
      throw conflict('id_taken', 'This request was already sent with other details. Check your bookings.');
    if (earlier.status === 'authorizing') await resumePayment(ctx, input.id);
  }

  await requireHold(ctx, await findBooking(ctx, input.id));
  return showBooking(ctx, owner.id, input.id);
}
