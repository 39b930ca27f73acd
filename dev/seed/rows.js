// Puts people straight into the database, for the seed and the tests.
import { datesInRange } from '@maplehound/rules/time';
import { positionColumns } from '@maplehound/server/providers/profiles';

export async function insertUser(ctx, user) {
  const [row] = await ctx
    .db('users')
    .insert(
      { phone: '+14165550123', city: 'Toronto', postalCode: 'M5W 1E6', createdAt: ctx.clock.now(), ...user },
      '*',
    );
  return row;
}

export async function insertDog(ctx, ownerId, dog) {
  const [row] = await ctx
    .db('dogs')
    .insert(
      { ownerId, breed: 'Beagle', birthDate: '2022-04-09', weightKg: 12, sex: 'male', fixed: true, ...dog },
      '*',
    );
  return row;
}

/** `rates` maps each service to `[rate, extra dog]` in cents. A walker works every day, at all hours. */
export async function insertProvider(
  ctx,
  userId,
  { position, address, rates = {}, walks = false, ...profile },
) {
  await ctx.db('providerProfiles').insert({
    userId,
    approvalStatus: 'approved',
    submittedAt: ctx.clock.now(),
    consentedAt: ctx.clock.now(),
    sealedAddress: ctx.secrets.seal(address, userId),
    ...positionColumns(position),
    ...profile,
  });
  const offers = Object.entries(rates).map(([type, [rateCents, extraDogRateCents]]) => ({
    type,
    rateCents,
    extraDogRateCents,
  }));
  if (walks) {
    offers.push({ type: 'walk' });
    await ctx.db('walkSlots').insert(
      [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
        providerId: userId,
        weekday,
        startMinute: 0,
        endMinute: 1440,
      })),
    );
  }
  await ctx
    .db('serviceOffers')
    .insert(offers.map((offer) => ({ ...offer, providerId: userId, active: true })));
}

export const markDates = (ctx, providerId, serviceType, [from, to], available = true) =>
  ctx
    .db('availability')
    .insert(datesInRange(from, to).map((date) => ({ providerId, serviceType, date, available })))
    .onConflict(['providerId', 'serviceType', 'date'])
    .merge();
