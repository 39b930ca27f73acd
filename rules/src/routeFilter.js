// Turns a phone's raw fixes, `{ at, lat, lng, accuracy }`, into route points. The state is plain data, so
// that it can wait on disk between calls of the background task.
import { metresBetween } from './geo.js';
import { SECOND } from './time.js';

const POINT_EVERY_MS = 15 * SECOND;
const POINT_EVERY_M = 20;
const WORST_ACCURACY_M = 35;
const SMALLEST_MOVE_M = 15;
const RUNNING_SPEED_MPS = 4;
const FIXES_TO_CONFIRM_START = 2;
const FIXES_TO_CONFIRM_JUMP = 3;
const FRESH_FOR_MS = 30 * SECOND;
const WEAK_AFTER_MS = 45 * SECOND;

export const startFilter = (startedAt) => ({ startedAt, trusted: null, doubted: [], lastPoint: null });

const isTooRough = (fix) => !(fix.accuracy >= 0 && fix.accuracy <= WORST_ACCURACY_M);
const isStale = (state, fix) =>
  fix.at < state.startedAt || fix.at <= (state.doubted.at(-1) ?? state.trusted)?.at;

const isWithinReach = (from, to) =>
  metresBetween(from, to) <= (RUNNING_SPEED_MPS * (to.at - from.at)) / SECOND + from.accuracy + to.accuracy;

/** The point that a trusted fix earns, if any. Drift within the fix's own error repeats the last position. */
function pointFor(lastPoint, fix) {
  const here = { at: fix.at, lat: fix.lat, lng: fix.lng };
  if (!lastPoint) return here;
  const metres = metresBetween(lastPoint, fix);
  const hasMoved = metres > Math.max(SMALLEST_MOVE_M, 2 * fix.accuracy);
  const isDue = fix.at - lastPoint.at >= POINT_EVERY_MS;
  if (hasMoved && (isDue || metres >= POINT_EVERY_M)) return here;
  return isDue ? { at: fix.at, lat: lastPoint.lat, lng: lastPoint.lng } : null;
}

function trust(state, fixes, { afterJump = false } = {}) {
  const points = [];
  let lastPoint = afterJump ? null : state.lastPoint;
  for (const fix of fixes) {
    const point = pointFor(lastPoint, fix);
    if (!point) continue;
    // Nobody walked the jump, so the route breaks there: no line and no distance.
    points.push(afterJump && !lastPoint ? { ...point, afterGap: true } : point);
    lastPoint = point;
  }
  return { state: { ...state, trusted: fixes.at(-1), doubted: [], lastPoint }, points };
}

function takeFix(state, fix) {
  if (isTooRough(fix) || isStale(state, fix)) return { state, points: [] };
  if (state.trusted && isWithinReach(state.trusted, fix)) return trust(state, [fix]);

  // The first fix, or one too far to have walked to, waits until later fixes agree with it.
  const agrees = state.doubted.length > 0 && isWithinReach(state.doubted.at(-1), fix);
  const doubted = agrees ? [...state.doubted, fix] : [fix];
  if (doubted.length < (state.trusted ? FIXES_TO_CONFIRM_JUMP : FIXES_TO_CONFIRM_START)) {
    return { state: { ...state, doubted }, points: [] };
  }
  return trust(state, doubted, { afterJump: Boolean(state.trusted) });
}

/** Feeds fixes to the filter, and returns its new state with the points to record. */
export function filterFixes(initialState, fixes) {
  let state = initialState;
  const points = [];
  for (const fix of [...fixes].sort((a, b) => a.at - b.at)) {
    const step = takeFix(state, fix);
    state = step.state;
    points.push(...step.points);
  }
  return { state, points };
}

/** Where to pin a Pee or Poo tapped at `now`, or null if the phone does not know. */
export const freshPosition = ({ trusted }, now) =>
  trusted && now - trusted.at <= FRESH_FOR_MS ? { lat: trusted.lat, lng: trusted.lng } : null;

export const isSignalWeak = (state, now) => now - (state.trusted?.at ?? state.startedAt) > WEAK_AFTER_MS;
