import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { hasContactDetails } from './contactDetails.js';
import { formatMoney, formatTime } from './format.js';
import { addDays, timeOf } from './time.js';

fc.configureGlobal({ seed: 2027, numRuns: 300 });

const CONTACT_SAMPLES = [
  '416.555.0123',
  '4165550123',
  'me@example.com',
  '+44 20 7946 0958',
  '４１６５５５０１２３',
  'Zoë@Example.CA',
  'me (at) example (dot) com',
  'me at example dot com',
  'me @ example.com',
];
const ORDINARY_SAMPLES = [
  '2027-06-01',
  '$1,250.00',
  'code 4821',
  'His microchip is 985112345678903',
  'See you @ 5.Thanks',
  'She is at home.Call out as you come in',
];

for (const text of CONTACT_SAMPLES)
  test(`C4: "${text}" has contact details`, () => assert.equal(hasContactDetails(text), true));

for (const text of ORDINARY_SAMPLES)
  test(`C4: "${text}" has no contact details`, () => assert.equal(hasContactDetails(text), false));

test('a phone number is detected with any common separators', () => {
  const threeDigits = fc.integer({ min: 200, max: 999 });
  const separator = fc.constantFrom('', ' ', '-', '.', ' - ', '\u2011', '\u00a0');
  const phoneParts = fc.tuple(
    fc.constantFrom('', '1', '1-', '+1 '),
    fc.oneof(
      threeDigits,
      threeDigits.map((areaCode) => `(${areaCode})`),
    ),
    separator,
    threeDigits,
    separator,
    fc.stringMatching(/^\d{4}$/),
  );
  fc.assert(fc.property(phoneParts, (parts) => hasContactDetails(`Text ${parts.join('')}, thanks`)));
});

test('a list of dates, times and prices is never detected', () => {
  const value = fc.oneof(
    fc.nat(365).map((dayCount) => addDays('2027-01-01', dayCount)),
    fc.nat(1439).map((minutes) => formatTime(timeOf(minutes))),
    fc.nat(1_000_000).map(formatMoney),
  );
  fc.assert(
    fc.property(
      fc.array(value, { maxLength: 6 }),
      fc.constantFrom(' ', ', ', ' - ', '\n'),
      (values, separator) => !hasContactDetails(values.join(separator)),
    ),
  );
});
