// Building blocks for the schemas that forms and the server share. Each takes input as people type it.
import * as yup from 'yup';
import { formatRate } from '../format.js';
import { isCalendarDate } from '../time.js';

yup.setLocale({
  mixed: {
    required: '${path} is required.',
    notNull: '${path} is required.',
    notType: '${path} is not in a form that we can read.',
    oneOf: '${path} must be one of: ${values}.',
  },
});

export const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

// Control characters, invisible marks left by copy and paste, and halves of broken emoji.
// eslint-disable-next-line no-control-regex
const UNPRINTABLE = /[\u0000-\u0008\u000B-\u001F\u007F\u200B\u200E\u200F\u202A-\u202E\uFEFF\uD800-\uDFFF]/gu;
const tidy = (typed) => typed.replace(UNPRINTABLE, '').trim();

/** A string, tidied and then passed through `read`. Other types are refused, not converted. */
export const typedString = (read = (value) => value) =>
  yup.string().transform((_, typed) => (typeof typed === 'string' ? read(tidy(typed)) : typed));

/** A number, or text that `read` turns into one. Empty text counts as missing. */
const typedNumber = (read) =>
  yup.number().transform((_, typed) => {
    if (typeof typed !== 'string') return typed;
    const cleaned = tidy(typed).normalize('NFKC');
    return cleaned === '' ? undefined : read(cleaned);
  });

const withMaxLength = (schema, label, max) =>
  schema
    .label(label)
    .test('max', `${label} can have up to ${max} characters.`, (value) => !value || [...value].length <= max);

/** Free text that may have several lines. */
export const text = (label, max) => withMaxLength(typedString(), label, max);
/** Text on one line, such as a name. */
export const line = (label, max) =>
  withMaxLength(
    typedString((value) => value.replace(/\s+/g, ' ')),
    label,
    max,
  );

export const id = () =>
  typedString((value) => value.toLowerCase()).matches(UUID_PATTERN, '${path} is not a valid id.');

export const choice = (values, message) => typedString().oneOf(values, message).required(message);

export const calendarDate = () =>
  typedString().test(
    'date',
    ({ value }) =>
      /^\d{4}-\d\d-\d\d$/.test(value) ? 'That date does not exist.' : 'Write the date as YYYY-MM-DD.',
    (value) => value == null || isCalendarDate(value),
  );

export const clockTime = () => typedString().matches(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time of day.');

/** Epoch milliseconds, between the years 2020 and 2100. */
export const instant = () => yup.number().integer().min(Date.UTC(2020)).max(Date.UTC(2100));

const decimal = (typed) => (/^-?(\d+[.,]?\d*|[.,]\d+)$/.test(typed) ? Number(typed.replace(',', '.')) : NaN);
const degrees = (label, limit) => {
  const message = `${label} must be a number from -${limit} to ${limit}.`;
  return typedNumber((typed) => decimal(typed.replace(/[−–]/, '-').replace(/\s*°$/, '')))
    .typeError(message)
    .min(-limit, message)
    .max(limit, message);
};
export const latitude = () => degrees('Latitude', 90);
export const longitude = () => degrees('Longitude', 180);

const KG_PER_POUND = 0.45359237;

function readKilograms(typed) {
  const [, amount, pounds] = /^([\d.,]+)\s*(?:kgs?|kilos?|kilograms?|(lbs?|pounds?))?\.?$/i.exec(typed) ?? [];
  return Math.round(decimal(amount) * (pounds ? KG_PER_POUND : 1) * 10) / 10;
}

/** Kilograms, from 12.5, "12,5", "12.5 kg" or "28 lb". */
export const weightKg = () =>
  typedNumber(readKilograms)
    .typeError('Enter the weight as a number, such as 12.5.')
    .min(0.5, 'The weight must be at least 0.5 kg.')
    .max(120, 'The weight can be up to 120 kg.');

function readCents(typed) {
  const amount = typed.replace(/^(CAD?|C(?=\$))? ?\$? ?| ?\$? ?(CAD)?$/gi, '');
  // A comma or a space before three digits is a thousands separator.
  const [, whole, fraction = ''] = /^(\d+|\d{1,3}(?:[, ]\d{3})+)(?:[.,](\d{0,2}))?$/.exec(amount) ?? [];
  return whole ? Number(whole.replace(/\D/g, '')) * 100 + Number(fraction.padEnd(2, '0')) : NaN;
}

/** Cents. A number is already cents; text is dollars as typed, such as "$50" or "50,00". */
export const cents = ({ min = 0, max }) =>
  typedNumber((typed) => (typed.length > 20 ? NaN : readCents(typed)))
    .typeError('Enter an amount in dollars, such as 45 or 45.50.')
    .integer('Amounts are in whole cents.')
    .min(min, `The amount must be at least ${formatRate(min)}.`)
    .max(max, `The amount can be up to ${formatRate(max)}.`);
