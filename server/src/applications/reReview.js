// After approval, a change to the public text or photos flags the listing for re-review.
import { lockProvider } from '../providers/profiles.js';
import { updateProfile } from './listings.js';

const REVIEWED_STATUSES = ['approved', 'suspended'];

export const UNFLAGGED_COLUMNS = { flaggedAt: null, reviewedContent: null };

/** Returns the `{ bio, careDescription, photoIds }` that owners see. The portrait counts as one of the photos. */
export const getPublicContent = ({ bio, careDescription, photoIds }, portraitId) => ({
  bio,
  careDescription,
  photoIds: portraitId ? [...photoIds, portraitId] : photoIds,
});

/** Compares two results of `getPublicContent`. The order of `photoIds` is ignored. */
export const diffContent = (reviewed, current) => ({
  changedFields: ['bio', 'careDescription'].filter((field) => reviewed[field] !== current[field]),
  addedPhotoIds: current.photoIds.filter((id) => !reviewed.photoIds.includes(id)),
  removedPhotoIds: reviewed.photoIds.filter((id) => !current.photoIds.includes(id)),
});

/** Returns the flag columns for publishing `newContent`. Restoring the reviewed content clears the flag. */
export function getFlagColumns({ user, profile }, newContent, now) {
  if (!REVIEWED_STATUSES.includes(profile.approvalStatus)) return UNFLAGGED_COLUMNS;
  const reviewedContent = profile.reviewedContent ?? getPublicContent(profile, user.photoId);
  const hasChanges = Object.values(diffContent(reviewedContent, newContent)).some(
    (changes) => changes.length > 0,
  );
  return hasChanges ? { flaggedAt: profile.flaggedAt ?? now, reviewedContent } : UNFLAGGED_COLUMNS;
}

/** `user` is the locked row from before the change. A no-op for a user with no provider profile. */
export async function flagPortraitChange(tx, user, newPortraitId) {
  const profile = await lockProvider(tx, user.id);
  if (!profile) return;
  const newContent = getPublicContent(profile, newPortraitId);
  await updateProfile(tx, user.id, getFlagColumns({ user, profile }, newContent, tx.clock.now()));
}
