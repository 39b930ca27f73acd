import { ACCESS_AFTER } from '@maplehound/rules/deadlines';
import { EVENTS } from '@maplehound/rules/events';
import { mergeEvent, routeDistance } from '@maplehound/rules/route';
import { filterFixes, freshPosition, startFilter } from '@maplehound/rules/routeFilter';
import { randomUUID } from 'expo-crypto';
import { TRACKED_WALK_KEY } from '../config/storageKeys';
import { parseStoredJson } from '../utils/parseStoredJson';
import { createStatefulQueue } from '../utils/serialQueue';
import { createStore } from '../utils/store';

// All walks share a lane, so that one walk's 'end' is sent before the next walk's 'start'.
const WALK_LANE = 'walk';
const PHOTO_LANE = 'walkPhotos';

export const isWalkOpen = (walk) => Boolean(walk) && !walk.endedAt;

const omitCoordinates = ({ id, kind, at, dogId, targetId }) => ({ id, kind, at, dogId, targetId });

const createWalkState = (userId, bookingId, startedAt) => ({
  userId,
  bookingId,
  startedAt,
  filter: startFilter(startedAt),
  distanceM: 0,
  events: [],
});

/**
 * Records the current walk on this device. The `trackedWalk` store is persisted after every change, because the
 * OS may start a new process for each call of the location task.
 */
export function createTracker({ location, storage, clock, getOutbox, accessCache }) {
  const trackedWalk = createStore(null);
  const locationStatus = createStore('available');
  // Location task calls overlap with each other and with UI events.
  const runSerially = createStatefulQueue(async () => {
    await clock.ready;
    trackedWalk.set(parseStoredJson(await storage.getItem(TRACKED_WALK_KEY)));
  });

  async function saveWalk(walk) {
    await storage.setItem(TRACKED_WALK_KEY, JSON.stringify(walk));
    trackedWalk.set(walk);
  }

  async function enqueueEvent(walk, { id = randomUUID(), photoUri, ...event }) {
    const payload = { ...event, id, bookingId: walk.bookingId, ...freshPosition(walk.filter, event.at) };
    const item = photoUri
      ? { lane: PHOTO_LANE, payload: { ...payload, photoId: id }, photoUri, dependsOnId: walk.startEventId }
      : { lane: WALK_LANE, payload };
    await getOutbox(walk.userId).addItem({ id, event: EVENTS.walkEvent, ...item });
    return omitCoordinates(payload);
  }

  async function recordFixes(fixes) {
    const walk = trackedWalk.get();
    // A task registration survives restarts, so fixes can arrive after the walk has ended.
    if (!isWalkOpen(walk)) return location.stopUpdates();
    const { state, points } = filterFixes(
      walk.filter,
      fixes.map((fix) => ({ ...fix, at: clock.toServerTime(fix.at) })),
    );
    // Android's quick settings can switch location on without an AppState change.
    if (points.length > 0) locationStatus.set('available');
    for (const point of points) {
      await getOutbox(walk.userId).addItem({
        lane: WALK_LANE,
        event: EVENTS.walkPoint,
        payload: { bookingId: walk.bookingId, points: [point] },
      });
    }
    const distanceM = walk.distanceM + routeDistance([walk.filter.lastPoint, ...points].filter(Boolean));
    await saveWalk({ ...walk, filter: state, distanceM });
  }

  location.setFixListener(async (fixes) => {
    await runSerially(() => recordFixes(fixes));
    // Retry timers are paused between background calls, so each call flushes before it returns.
    if (trackedWalk.get()) await getOutbox(trackedWalk.get().userId).flush(WALK_LANE);
  });

  async function startLocationUpdates({ shouldPrompt }) {
    locationStatus.set(await location.getStatus({ shouldPrompt }));
    await runSerially(async () => {
      if (!isWalkOpen(trackedWalk.get()) || locationStatus.get() === 'denied') return;
      await location.startUpdates().catch(() => locationStatus.set('off'));
    });
  }

  /** Queues `task(walk, at)`, where `at` is the time of this call. Skips it if the walk has ended by then. */
  function updateOpenWalk(task) {
    const at = clock.now();
    return runSerially(() => (isWalkOpen(trackedWalk.get()) ? task(trackedWalk.get(), at) : null));
  }

  /** The walk starts at the time of this call, whatever the result of the permission prompt. */
  async function startWalk(userId, bookingId) {
    const walk = { ...createWalkState(userId, bookingId, clock.now()), startEventId: randomUUID() };
    await runSerially(async () => {
      if (isWalkOpen(trackedWalk.get())) return;
      await enqueueEvent(walk, { id: walk.startEventId, kind: 'start', at: walk.startedAt });
      await saveWalk(walk);
    });
    await startLocationUpdates({ shouldPrompt: true });
  }

  /** Continues a walk that was started on another device. `record` is the response of GET /walks/:id. */
  async function continueWalk(userId, record) {
    await runSerially(async () => {
      if (isWalkOpen(trackedWalk.get())) return;
      await saveWalk({
        ...createWalkState(userId, record.bookingId, record.startedAt),
        distanceM: record.distanceM,
        events: record.events.map(omitCoordinates),
      });
    });
    await startLocationUpdates({ shouldPrompt: true });
  }

  /** `input` is `{ kind: 'pee' | 'poo', dogId? }`, `{ kind: 'photo', photoUri }` or `{ kind: 'undo', targetId }`. */
  const logEvent = (input) =>
    updateOpenWalk(async (walk, at) => {
      const event = await enqueueEvent(walk, { ...input, at });
      await saveWalk({ ...walk, events: mergeEvent(walk.events, event) });
      return event;
    });

  const endWalk = () =>
    updateOpenWalk(async (walk, at) => {
      await enqueueEvent(walk, { kind: 'end', at });
      // `filter` is dropped because its last position is next to the owner's home.
      await saveWalk({ ...walk, filter: null, endedAt: at });
      await Promise.all([
        location.stopUpdates(),
        accessCache.shortenExpiry(walk.bookingId, at + ACCESS_AFTER),
      ]);
    });

  const discardWalk = () => runSerially(() => Promise.all([saveWalk(null), location.stopUpdates()]));

  /** Call on launch and on foreground. Restarts location updates if a walk is open, and stops them if not. */
  async function restoreTracking(userId) {
    const walk = await runSerially(async () => {
      if (!isWalkOpen(trackedWalk.get())) await location.stopUpdates();
      return trackedWalk.get();
    });
    if (walk && userId && walk.userId !== userId) await discardWalk();
    else if (isWalkOpen(walk)) await startLocationUpdates({ shouldPrompt: false });
  }

  return {
    trackedWalk,
    locationStatus,
    startWalk,
    continueWalk,
    logEvent,
    endWalk,
    discardWalk,
    restoreTracking,
    startLocationUpdates,
  };
}
