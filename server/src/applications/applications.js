// The provider's side: the draft, its submission and later edits.
import { DRAFT_STATUSES } from '@maplehound/rules/schemas/application';
import { findUser, lockUser } from '../accounts/users.js';
import { inTransaction, prepared } from '../core/database.js';
import { conflict } from '../core/errors.js';
import { addNotice } from '../notices/notices.js';
import { photoLinks } from '../photos/links.js';
import { requireOwnPhotos } from '../photos/photos.js';
import { lockProvider } from '../providers/profiles.js';
import { findProfile, readListing, updateProfile, writeListing } from './listings.js';
import { getFlagColumns, getPublicContent } from './reReview.js';

const selectStatus = prepared(`
  select approval_status as status, coalesce(rejection_reason, suspension_reason) as reason,
    sealed_draft is not null as has_draft, flagged_at is not null as needs_review
  from provider_profiles where user_id = :userId`);

export const getApprovalStatus = async (ctx, userId) => (await selectStatus(ctx, { userId }))[0];

/** Returns the status and the form values: the last submitted listing, overlaid with the draft. */
export async function getApplication(ctx, userId) {
  const [user, profile] = await Promise.all([findUser(ctx, userId), findProfile(ctx, userId)]);
  const listing = {
    ...(await readListing(ctx, user, profile)),
    ...(profile.sealedDraft && ctx.secrets.unseal(profile.sealedDraft, userId)),
  };
  return {
    status: profile.approvalStatus,
    listing: { ...listing, photos: listing.photos.map(({ id }) => photoLinks(ctx, id)) },
  };
}

async function lockApplicant(tx, userId) {
  const user = await lockUser(tx, userId);
  const profile = await lockProvider(tx, userId);
  return { user, profile, isDraft: DRAFT_STATUSES.includes(profile.approvalStatus) };
}

const createSubmittedError = () =>
  conflict('already_submitted', 'Your application has already been submitted.');

export const saveDraft = (ctx, userId, draft) =>
  inTransaction(ctx, async (tx) => {
    const { isDraft } = await lockApplicant(tx, userId);
    if (!isDraft) throw createSubmittedError();
    await requireOwnPhotos(tx, userId, { photos: draft.photos?.map(({ id }) => id) });
    await updateProfile(tx, userId, { sealedDraft: tx.secrets.seal(draft, userId) });
  });

/** A repeat while pending, such as a retry after a lost response, keeps `submittedAt` and adds no notice. */
export const submitApplication = (ctx, userId, application) =>
  inTransaction(ctx, async (tx) => {
    const applicant = await lockApplicant(tx, userId);
    if (!applicant.isDraft && applicant.profile.approvalStatus !== 'pending') throw createSubmittedError();
    await writeListing(tx, applicant, application);

    if (applicant.isDraft) {
      const now = tx.clock.now();
      await updateProfile(tx, userId, {
        approvalStatus: 'pending',
        submittedAt: now,
        consentedAt: now,
        rejectionReason: null,
        sealedDraft: null,
      });
      await addNotice(tx, userId, 'applicationSubmitted');
    }
    return getApprovalStatus(tx, userId);
  });

/** Edits a submitted listing. The approval status does not change. */
export const updateListing = (ctx, userId, listing) =>
  inTransaction(ctx, async (tx) => {
    const applicant = await lockApplicant(tx, userId);
    if (applicant.isDraft)
      throw conflict('not_submitted', 'Your application needs to be submitted. Open it from Home.');
    const photoIds = listing.photos.map(({ id }) => id);
    const newContent = getPublicContent({ ...listing, photoIds }, applicant.user.photoId);
    await writeListing(tx, applicant, listing, getFlagColumns(applicant, newContent, tx.clock.now()));
    return getApprovalStatus(tx, userId);
  });
