// After approval, a change to the public text or photos flags the listing for re-review.
export const UNFLAGGED_COLUMNS = { flaggedAt: null, reviewedContent: null };

/** Compares two `{ bio, careDescription, photoIds }`. The order of `photoIds` is ignored. */
export const diffContent = (reviewed, current) => ({
  changedFields: ['bio', 'careDescription'].filter((field) => reviewed[field] !== current[field]),
  addedPhotoIds: current.photoIds.filter((id) => !reviewed.photoIds.includes(id)),
  removedPhotoIds: reviewed.photoIds.filter((id) => !current.photoIds.includes(id)),
});

/** Returns the flag columns for saving `listing` over `profile`. Restoring the reviewed content clears the flag. */
export function getFlagColumns(profile, listing, now) {
  const { bio, careDescription, photoIds } = profile;
  const reviewedContent = profile.reviewedContent ?? { bio, careDescription, photoIds };
  const diff = diffContent(reviewedContent, { ...listing, photoIds: listing.photos.map(({ id }) => id) });
  const hasChanges = Object.values(diff).some((changes) => changes.length > 0);
  return hasChanges ? { flaggedAt: profile.flaggedAt ?? now, reviewedContent } : UNFLAGGED_COLUMNS;
}
