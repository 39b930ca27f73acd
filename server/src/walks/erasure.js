/** Erases all coordinates from the walks that `userId` booked or walked. Times and event kinds remain. */
export async function eraseUserRoutes(tx, userId) {
  const ownedBookingIds = tx.db('bookings').where({ ownerId: userId }).select('id');
  const runIds = tx.db.union([
    tx.db('walkRuns').where({ walkerId: userId }).select('id'),
    tx.db('walkRuns').whereIn('bookingId', ownedBookingIds).select('id'),
  ]);
  await tx.db('routePoints').whereIn('runId', runIds).delete();
  await tx.db('walkEvents').whereIn('runId', runIds).update({ lat: null, lng: null });
}
