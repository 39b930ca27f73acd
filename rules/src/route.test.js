import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { metresBetween, moveBy } from './geo.js';
import { mergePoints, routeDistance, routeLines } from './route.js';
import { filterFixes, freshPosition, isSignalWeak, startFilter } from './routeFilter.js';

fc.configureGlobal({ seed: 2027, numRuns: 200 });

const DOOR = { lat: 43.66, lng: -79.41 };
const fix = (seconds, north, east = 0, accuracy = 5) => ({
  at: seconds * 1000,
  ...moveBy(DOOR, north, east),
  accuracy,
});
const everySecond = (seconds, place) =>
  Array.from({ length: seconds + 1 }, (_, second) => fix(second, ...place(second)));
const strolling = (seconds) => everySecond(seconds, (second) => [second * 1.2]);
const pointsFrom = (fixes) => filterFixes(startFilter(0), fixes).points;

test('W1: a fix each second for a minute gives a point every 15 seconds', () => {
  assert.deepEqual(
    pointsFrom(strolling(60)).map(({ at }) => at / 1000),
    [0, 15, 30, 45, 60],
  );
});

test('a runner gets a point every 20 m instead', () => {
  assert.deepEqual(
    pointsFrom(everySecond(21, (second) => [second * 3])).map(({ at }) => at / 1000),
    [0, 7, 14, 21],
  );
});

test('W3: a rough far fix and a confident far fix are both dropped, and the next good one kept', () => {
  const fixes = strolling(30);
  fixes[13] = fix(13, 5000, 0, 800);
  fixes[14] = fix(14, 0, 300);
  assert.deepEqual(pointsFrom(fixes), pointsFrom(strolling(30)));
});

test('W4: a wrong first fix adds no distance and no line, even when it repeats', () => {
  for (const wrongFixes of [1, 4]) {
    const points = pointsFrom(everySecond(60, (second) => (second < wrongFixes ? [0, 300] : [second * 1.2])));
    assert.ok(routeDistance(points) > 50 && routeDistance(points) <= 72);
    assert.ok(
      routeLines(points)
        .flat()
        .every((point) => metresBetween(DOOR, point) < 80),
    );
  }
});

test('a fix from before Start is dropped', () => {
  assert.equal(filterFixes(startFilter(10_000), strolling(20)).points[0].at, 10_000);
});

test('a position goes stale, and then the signal counts as weak', () => {
  const { state } = filterFixes(startFilter(0), strolling(10));
  assert.ok(freshPosition(state, 40_000));
  assert.equal(freshPosition(state, 41_000), null);
  assert.deepEqual([isSignalWeak(state, 55_000), isSignalWeak(state, 56_000)], [false, true]);
});

const wobble = (metres, count) =>
  fc.array(fc.tuple(fc.integer({ min: -metres, max: metres }), fc.integer({ min: -metres, max: metres })), {
    minLength: count,
    maxLength: count,
  });

test('standing still adds no distance, however the fixes drift within their accuracy', () => {
  fc.assert(
    fc.property(wobble(7, 60), (drift) => {
      assert.equal(
        routeDistance(pointsFrom(drift.map(([north, east], index) => fix(index * 5, north, east, 10)))),
        0,
      );
    }),
  );
});

test('a straight walk with noisy fixes reads within 10%, however its fixes are batched', () => {
  fc.assert(
    fc.property(
      wobble(3, 121),
      fc.integer({ min: 8, max: 20 }),
      fc.nat(121),
      (noise, decimetresASecond, split) => {
        const fixes = noise.map(([north, east], index) =>
          fix(index * 5, (index * decimetresASecond) / 2 + north, east),
        );
        const first = filterFixes(startFilter(0), fixes.slice(0, split));
        const second = filterFixes(JSON.parse(JSON.stringify(first.state)), fixes.slice(split));
        assert.deepEqual([...first.points, ...second.points], pointsFrom(fixes));
        assert.ok(Math.abs(routeDistance(pointsFrom(fixes)) / (decimetresASecond * 60) - 1) < 0.1);
      },
    ),
  );
});

test('points merge to the same route in any order, with any repeats', () => {
  const route = pointsFrom(strolling(120));
  fc.assert(
    fc.property(fc.shuffledSubarray([...route, ...route], { minLength: route.length * 2 }), (arrivals) => {
      assert.deepEqual(
        arrivals.reduce((points, point) => mergePoints(points, [point]), []),
        route,
      );
    }),
  );
});
