import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatDayRange, formatDistance, formatMoney, formatTime, formatTimeRange } from './format.js';
import { citiesMatching, initials, publicName } from './names.js';
import { profileSchema } from './schemas/account.js';
import { calendarDate, cents, text, weightKg } from './schemas/fields.js';
import { addDays, addMonths, daysBetween, isCalendarDate, offsetOf, stampAt } from './time.js';

fc.configureGlobal({ seed: 2027 });

const read = (field, typed) => profileSchema.fields[field].validateSync(typed);

test('I2: Canadian phone numbers are read as typed, and others refused', () => {
  for (const typed of ['(416) 555-0123', '1 416 555 0123', '416.555.0123', '\u202A+1 (416) 555‑0123\u202C'])
    assert.equal(read('phone', typed), '+14165550123');
  for (const typed of ['212-555-0123', '+1 876 555 0123', '310-1234', '+44 20 7946 0958', '1-800-555-0199'])
    assert.throws(() => read('phone', typed), /Canadian/);
});

test('I3: postal codes are read as typed, and a ZIP code refused', () => {
  assert.deepEqual([read('postalCode', 'h2x1y4'), read('postalCode', 'M5W-1E6')], ['H2X 1Y4', 'M5W 1E6']);
  assert.throws(() => read('postalCode', '90210'), /Canadian postal code/);
});

test('I4: weights and rates are read as typed', () => {
  for (const typed of ['12,5', '12.5 kg', ' 12.5KG ', '27.5 lbs'])
    assert.equal(weightKg().validateSync(typed), 12.5);
  for (const typed of ['$50', '50,00', '50 $', 'CA$50.0', '50.'])
    assert.equal(cents({ max: 1e6 }).validateSync(typed), 5000);
  for (const typed of ['fifty', '50.005', '-50', '5e1'])
    assert.throws(() => cents({ max: 1e6 }).validateSync(typed), /amount in dollars/);
});

test('I5: a city is found without its accents or punctuation', () => {
  const cities = [
    { city: 'Montréal', province: 'QC' },
    { city: "St. John's", province: 'NL' },
    { city: 'Québec', province: 'QC' },
  ];
  const found = (typed) =>
    citiesMatching(cities, typed)
      .map(({ city }) => city)
      .join();
  assert.deepEqual(['montreal', 'st johns', 'Saint John’s', 'quebec city', 'Montreal, QC'].map(found), [
    'Montréal',
    "St. John's",
    "St. John's",
    'Québec',
    'Montréal',
  ]);
});

test('any amount that we print reads back as the same cents', () => {
  fc.assert(
    fc.property(fc.nat(1e8), (amount) =>
      assert.equal(cents({ max: 1e8 }).validateSync(formatMoney(amount)), amount),
    ),
  );
});

test('text keeps what people can see, and loses what PostgreSQL cannot store', () => {
  assert.equal(text('Notes', 40).validateSync(' <b>Zoë</b> 🐕‍🦺\r\nok\u0000\uD83D '), '<b>Zoë</b> 🐕‍🦺\nok');
});

test('date arithmetic stays on the calendar', () => {
  fc.assert(
    fc.property(fc.nat(4000), fc.integer({ min: -24, max: 24 }), (days, months) => {
      const date = addDays('2024-01-01', days);
      assert.equal(daysBetween('2024-01-01', date), days);
      assert.ok(isCalendarDate(addMonths(date, months)));
    }),
  );
  assert.equal(addMonths('2028-02-29', 12), '2029-02-28');
});

test('a local stamp names the same instant at any offset', () => {
  fc.assert(
    fc.property(fc.nat(2e9), fc.constantFrom(-480, -300, -210, -150, 0), (seconds, offset) => {
      const stamp = stampAt(seconds * 1000, offset);
      assert.deepEqual([Date.parse(stamp), offsetOf(stamp)], [seconds * 1000, offset]);
    }),
  );
});

test('dates, times, distances and names read as Canadians write them', () => {
  assert.deepEqual(
    [formatDayRange('2027-06-01', '2027-06-04'), formatDayRange('2027-06-30', '2027-07-02')],
    ['Jun 1 – 4', 'Jun 30 – Jul 2'],
  );
  assert.deepEqual(
    [formatTime('00:05'), formatTime('2027-01-15T12:00:00-07:00'), formatTimeRange('14:00', '16:00')],
    ['12:05 a.m.', '12:00 p.m.', '2 – 4 p.m.'],
  );
  assert.deepEqual([formatDistance(384), formatDistance(996)], ['380 m', '1.0 km']);
  assert.deepEqual(
    [publicName('Amélie de la Tour'), publicName('Cher'), initials('élise roy')],
    ['Amélie T.', 'Cher', 'ÉR'],
  );
});

test('a space in an amount is read only as a thousands separator', () => {
  const amount = cents({ max: 1_000_000 });
  assert.equal(amount.validateSync('1\u202F250,50 $'), 125_050);
  assert.throws(() => amount.validateSync('4 50'), /Enter an amount in dollars/);
});

test('an amount can have its currency before or after it', () => {
  for (const typed of ['CAD 45', 'CA$45', '$ 45', '45 $', '45 CAD', '$45 CAD'])
    assert.equal(cents({ max: 5000 }).validateSync(typed), 4500);
});

test('a postal code can have a typographic dash or full-width characters', () => {
  for (const typed of ['H2X\u20111Y4', 'H2X–1Y4', 'Ｈ２Ｘ１Ｙ４'])
    assert.equal(read('postalCode', typed), 'H2X 1Y4');
});

test('a date in another format gets a message that names the format', () => {
  assert.throws(() => calendarDate().validateSync('01/04/2022'), /YYYY-MM-DD/);
});
