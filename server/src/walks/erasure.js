import { schedulePhotoChecks } from '../photos/cleanup.js';

/** Erases the coordinates and photos of the walks that `userId` booked or walked. Times and event kinds remain. */
export async function eraseUserRoutes(tx, userId) {
  const ownedBookingIds = tx.db('bookings').where({ ownerId: userId }).select('id');
  const userRunIds = tx.db.union([
    tx.db('walkRuns').where({ walkerId: userId }).select('id'),
    tx.db('walkRuns').whereIn('bookingId', ownedBookingIds).select('id'),
  ]);
  // Every write to a run takes this lock, and then reads `isRouteErased`.
  const runIds = await tx.db('walkRuns').whereIn('id', userRunIds).orderBy('id').forNoKeyUpdate().pluck('id');
  const selectEvents = () => tx.db('walkEvents').whereIn('runId', runIds);

  await tx.db('walkRuns').whereIn('id', runIds).update({ isRouteErased: true });
  await tx.db('routePoints').whereIn('runId', runIds).delete();
  await schedulePhotoChecks(tx, await selectEvents().where({ kind: 'photo' }).pluck('photo_id'));
  await selectEvents().where({ kind: 'photo' }).delete();
  await selectEvents().update({ lat: null, lng: null });
}
