// The agent's side. Each decision takes `{ agentId, providerId }` and the fields of its form.
import { STATUSES } from '@maplehound/rules/words';
import { findUser } from '../accounts/users.js';
import { conflict, notFound } from '../core/errors.js';
import { addNotice } from '../notices/notices.js';
import { lockProvider } from '../providers/profiles.js';
import { readListing, updateProfile } from './listings.js';
import { UNFLAGGED_COLUMNS } from './reReview.js';
import { reinstateBookings, suspendBookings } from './suspension.js';

export const VETTING_CHECKS = {
  identity: 'Government ID verified',
  background: 'Background check clear',
  bonding: 'Bonding in place',
};

/** Returns what an agent reviews. `fingerprint` changes with the listing, the name or the portrait. */
export async function readSubmission(ctx, profile) {
  const user = profile && (await findUser(ctx, profile.userId));
  if (!user || user.deletedAt) throw notFound('provider');
  const listing = await readListing(ctx, user, profile);
  const content = JSON.stringify([
    listing,
    user.displayName,
    user.photoId,
    profile.submittedAt,
    profile.suspendedAt,
  ]);
  return { user, profile, listing, fingerprint: ctx.secrets.sign('submission', content) };
}

async function lockInStatus(tx, providerId, expectedStatus) {
  const submission = await readSubmission(tx, await lockProvider(tx, providerId));
  const { approvalStatus } = submission.profile;
  if (approvalStatus !== expectedStatus) {
    throw conflict(
      'already_decided',
      `Another agent acted first, so nothing was changed. The status is now ${STATUSES[approvalStatus].label}.`,
    );
  }
  return submission;
}

/** Like `lockInStatus`, and also rejects if the content differs from the page that sent `fingerprint`. */
async function lockUnchanged(tx, { providerId, fingerprint }, expectedStatus) {
  const submission = await lockInStatus(tx, providerId, expectedStatus);
  if (submission.fingerprint !== fingerprint)
    throw conflict('changed', 'This profile changed after you opened it. Read it again, then decide.');
  return submission;
}

export async function approveApplication(tx, decision) {
  const { agentId, providerId } = decision;
  await lockUnchanged(tx, decision, 'pending');
  await updateProfile(tx, providerId, {
    approvalStatus: 'approved',
    approvedAt: tx.clock.now(),
    approvedBy: agentId,
    vettingChecks: Object.keys(VETTING_CHECKS).filter((check) => decision[check]),
  });
  await addNotice(tx, providerId, 'applicationApproved');
}

export async function rejectApplication(tx, decision) {
  const { providerId, reason } = decision;
  await lockUnchanged(tx, decision, 'pending');
  await updateProfile(tx, providerId, { approvalStatus: 'rejected', rejectionReason: reason });
  await addNotice(tx, providerId, 'applicationRejected', { details: { reason } });
}

export async function approveChanges(tx, decision) {
  const { profile } = await lockUnchanged(tx, decision, 'approved');
  if (!profile.flaggedAt)
    throw conflict('already_decided', 'Another agent acted first, and approved these changes.');
  await updateProfile(tx, profile.userId, UNFLAGGED_COLUMNS);
  await addNotice(tx, profile.userId, 'applicationChangesApproved');
}

/** Takes no fingerprint, so that a provider cannot delay a suspension by editing. Resolves to the job count. */
export async function suspendProvider(tx, { providerId, reason }) {
  await lockInStatus(tx, providerId, 'approved');
  await updateProfile(tx, providerId, {
    approvalStatus: 'suspended',
    suspendedAt: tx.clock.now(),
    suspensionReason: reason,
  });
  await addNotice(tx, providerId, 'applicationSuspended', { details: { reason } });
  return suspendBookings(tx, providerId);
}

export async function reinstateProvider(tx, decision) {
  const { agentId, providerId } = decision;
  await lockUnchanged(tx, decision, 'suspended');
  await updateProfile(tx, providerId, {
    approvalStatus: 'approved',
    suspendedAt: null,
    suspensionReason: null,
    ...UNFLAGGED_COLUMNS,
  });
  await addNotice(tx, providerId, 'applicationReinstated');
  await reinstateBookings(tx, providerId, agentId);
}
