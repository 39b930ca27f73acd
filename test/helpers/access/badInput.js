import fc from 'fast-check';
import { MAX_BATCH_ITEMS } from '@maplehound/rules/limits';

const SEED = Number(process.env.BAD_INPUT_SEED ?? 2027);
/** The number of values from each category that each field receives. */
const SAMPLE_COUNT = Number(process.env.BAD_INPUT_SAMPLES ?? 1);

const UNKNOWN_ID = '11111111-2222-4333-8444-555555555555';

// prettier-ignore
const CATEGORIES = {
  wrongType: fc.constantFrom(
    undefined, null, true, 7, 'text', '', [], [null], [[]], ['a', 'b'], {}, [{}], { length: 1e9 },
    { toString: 1, valueOf: 1 }, { constructor: null }, JSON.parse('{"__proto__": {"id": 1}}'),
  ),
  badId: fc.constantFrom(
    UNKNOWN_ID, [UNKNOWN_ID], `${UNKNOWN_ID}\n`, `{${UNKNOWN_ID}}`, UNKNOWN_ID.slice(1), 'constructor', '__proto__',
    `1_${UNKNOWN_ID}_`, `${'9'.repeat(13)}_${UNKNOWN_ID}`, `${'9'.repeat(17)}_${UNKNOWN_ID}`, '1_x',
    `distance_1e-99_${'9'.repeat(9)}_${UNKNOWN_ID}`, `distance_1e999_0_${UNKNOWN_ID}`,
  ),
  badCharacters: fc.constantFrom(
    '\0', 'a\0b', '\ud800', 'a\udc00', '\\u0000', ' \u200b ', '\u0301', 'a\r\nb: c', `'"\\%_?:id $1`, '<b>&', 'a & !(b:*',
  ),
  impossibleDate: fc.constantFrom(
    '2027-02-30', '2027-13-01', '0000-00-00', '1000-01-01', '2999-12-31', '+275760-09-14', '2027-06-01T00:00:00Z',
    'infinity', '24:00', '25:61', Date.UTC(2020), Date.UTC(2100), 8.7e15,
  ),
  extremeNumber: fc.constantFrom(
    -1, 0, 0.5, 5e-324, 2 ** 31 - 1, 2 ** 31, 2 ** 53, 1e21, 1e308, 'NaN', 'Infinity', '1e999', `0.${'0'.repeat(322)}1`,
  ),
  overLimit: fc.oneof(
    fc.constantFrom(41, 61, 201, 255, 501, 1001, 2001, 10_001).map((length) => 'x'.repeat(length)),
    fc.constantFrom(41, 1001).map((length) => '🐶'.repeat(length)),
    fc.constantFrom(5, 13, 85, MAX_BATCH_ITEMS + 1).map((length) => Array(length).fill(UNKNOWN_ID)),
  ),
};

const isContainer = (value) => Array.isArray(value) || value?.constructor === Object;

/** Returns the key path of every member of `value`, at any depth. */
const listPaths = (value) =>
  isContainer(value)
    ? Object.entries(value).flatMap(([key, child]) => [
        [key],
        ...listPaths(child).map((path) => [key, ...path]),
      ])
    : [];

/** Returns a copy of `container` with `value` at `path`. */
export function replaceAtPath(container, [key, ...path], value) {
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] = path.length === 0 ? value : replaceAtPath(container[key], path, value);
  return copy;
}

let sampleIndex = 0;

function sampleBadValues() {
  return Object.values(CATEGORIES).flatMap((category) => {
    sampleIndex += 1;
    return [...new Set(fc.sample(fc.noBias(category), { seed: SEED + sampleIndex, numRuns: SAMPLE_COUNT }))];
  });
}

/** Returns `{ path, value }` for bad values in each input field of `request`, and each path parameter of `key`. */
export function generateMutations(key, request) {
  const inputMutations = listPaths(request.input).flatMap((path) =>
    sampleBadValues().map((value) => ({ path: ['input', ...path], value })),
  );
  const paramMutations = [...key.matchAll(/:(\w+)/g)].flatMap(([, name]) =>
    sampleBadValues()
      .filter((value) => typeof value === 'string')
      .map((value) => ({ path: ['params', name], value })),
  );
  return [...inputMutations, ...paramMutations];
}
