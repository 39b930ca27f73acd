// A route is a list of `{ at, lat, lng, afterGap? }` in time order, with `at` in epoch milliseconds.
import { metresBetween } from './geo.js';

/** Metres walked, up to the instant `until` if one is given. */
export function routeDistance(points, until = Infinity) {
  let metres = 0;
  for (let index = 1; index < points.length && points[index].at <= until; index += 1) {
    if (!points[index].afterGap) metres += metresBetween(points[index - 1], points[index]);
  }
  return metres;
}

/** Adds points that may be late or repeated. The last point stays the newest, so the marker never goes back. */
export function mergePoints(points, arriving) {
  const byTime = new Map([...arriving, ...points].map((point) => [point.at, point]));
  return [...byTime.values()].sort((a, b) => a.at - b.at);
}

/** The unbroken stretches of a route, one line each. */
export function routeLines(points) {
  const lines = [];
  for (const point of points) {
    if (point.afterGap || lines.length === 0) lines.push([]);
    lines.at(-1).push(point);
  }
  return lines.filter((line) => line.length > 1);
}

/** Applies an event to a timeline: an undo removes its target, and a repeat changes nothing. */
export function mergeEvent(events, event) {
  if (event.kind === 'undo') return events.filter(({ id }) => id !== event.targetId);
  return [...events.filter(({ id }) => id !== event.id), event].sort((a, b) => a.at - b.at);
}
