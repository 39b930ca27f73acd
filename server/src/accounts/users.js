import { publicName } from '@maplehound/rules/names';
import { profileSchema } from '@maplehound/rules/schemas/account';
import { flagPortraitChange } from '../applications/reReview.js';
import { requireCityNamed } from '../cities/cities.js';
import { inTransaction, prepared } from '../core/database.js';
import { invalid, signedOut } from '../core/errors.js';
import { validate } from '../core/validate.js';
import { photoLinks } from '../photos/links.js';
import { requireOwnPhotos } from '../photos/photos.js';
import { lockProvider, openDraftProfile } from '../providers/profiles.js';

const CITY_LOCKED_STATUSES = ['pending', 'approved', 'suspended'];

const selectUser = prepared('select * from users where id = :id');

export const findUser = async (ctx, id) => (await selectUser(ctx, { id }))[0];

/** Makes one person's bookings, dog changes and deletion take turns. Taken before any provider or booking lock. */
export async function lockUser(tx, id) {
  const user = await tx.db('users').where({ id, deletedAt: null }).forNoKeyUpdate().first();
  if (!user) throw signedOut();
  return user;
}

/** The caller must have verified `email`. */
export async function findOrCreateUserId(ctx, email) {
  const [user] = await ctx
    .db('users')
    .insert({ email, createdAt: ctx.clock.now() }, 'id')
    .onConflict('email')
    .merge(['email']);
  return user.id;
}

/** All that one user sees of another. */
export const presentPerson = (ctx, id, fullName, photoId) => ({
  id,
  name: publicName(fullName),
  photo: photoLinks(ctx, photoId),
});

export async function showAccount(ctx, id) {
  const { photoId, deletedAt, ...account } = await findUser(ctx, id);
  return { ...account, photo: photoLinks(ctx, photoId) };
}

/** A submitted provider profile has an address and a position in its city, so they must change together. */
async function requireCityChangeAllowed(tx, userId) {
  const provider = await lockProvider(tx, userId);
  if (CITY_LOCKED_STATUSES.includes(provider?.approvalStatus))
    throw invalid({ city: 'To move to another city, change your address in your provider profile.' });
}

/** `changes.roles` is merged into the existing roles. An account with a role must have a complete profile. */
export const updateAccount = (ctx, id, changes) =>
  inTransaction(ctx, async (tx) => {
    const user = await lockUser(tx, id);
    const roles = [...new Set([...user.roles, ...(changes.roles ?? [])])];
    if (roles.length > 0) validate(profileSchema, { ...user, ...changes });
    const city = changes.city === undefined ? user.city : (await requireCityNamed(tx, changes.city)).city;
    if (city !== user.city) await requireCityChangeAllowed(tx, id);
    await requireOwnPhotos(tx, id, { photoId: changes.photoId });
    if (changes.photoId !== undefined) await flagPortraitChange(tx, user, changes.photoId);

    await tx
      .db('users')
      .where({ id })
      .update({ ...changes, city, roles });
    if (roles.includes('provider')) await openDraftProfile(tx, id);
    return showAccount(tx, id);
  });
