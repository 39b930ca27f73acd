const ERASED_COLUMNS = {
  approvalStatus: 'draft',
  bio: '',
  careDescription: '',
  homeType: null,
  hasYard: false,
  otherPets: false,
  maxDogWeightKg: null,
  photoIds: [],
  sealedAddress: null,
  lat: null,
  lng: null,
  shownLat: null,
  shownLng: null,
  sealedDraft: null,
  submittedAt: null,
  consentedAt: null,
  approvedAt: null,
  approvedBy: null,
  vettingChecks: [],
  rejectionReason: null,
  suspendedAt: null,
  suspensionReason: null,
  flaggedAt: null,
  reviewedContent: null,
};

/**
 * Unlists the provider `userId` and erases their personal data. The row and its `payoutAccountId` remain, because
 * bookings and payouts reference them. A no-op for a user with no provider profile.
 */
export async function eraseProviderProfile(tx, userId) {
  await tx.db('providerProfiles').where({ userId }).update(ERASED_COLUMNS);
  for (const table of ['serviceOffers', 'availability', 'walkSlots'])
    await tx.db(table).where({ providerId: userId }).delete();
  // The audit log keeps the action, agent and time. Its free-text reasons describe the person.
  await tx.db('agentActions').where({ subjectId: userId }).update({ reason: null });
}
