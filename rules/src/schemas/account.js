import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import * as yup from 'yup';
import { choice, id, line, typedString } from './fields.js';

const EMAIL_HELP = 'Enter an email address, such as you@example.com.';
const PERSONAL_LINES = ['FIXED_LINE', 'MOBILE', 'FIXED_LINE_OR_MOBILE'];

export const email = () =>
  typedString((typed) => typed.toLowerCase())
    .required(EMAIL_HELP)
    .max(254, EMAIL_HELP)
    .email(EMAIL_HELP)
    .matches(/\.[a-z0-9-]{2,63}$/, EMAIL_HELP);

// Numbers from the US and the Caribbean share Canada's +1, and are "valid" too.
function isCanadianPhone(number) {
  const phone = parsePhoneNumberFromString(number, 'CA');
  return Boolean(phone?.isValid()) && phone.country === 'CA' && PERSONAL_LINES.includes(phone.getType());
}

const phone = () =>
  typedString((typed) => parsePhoneNumberFromString(typed, 'CA')?.number ?? typed)
    .required('Enter your phone number.')
    .test(
      'canadian',
      'Enter a Canadian phone number, such as (416) 555-0123.',
      (number) => !number || isCanadianPhone(number),
    );

const postalCode = () =>
  typedString((typed) =>
    typed
      .normalize('NFKC')
      .toUpperCase()
      .replace(/[\s.\u2010-\u2015-]/g, '')
      .replace(/^(.{3})(.{3})$/, '$1 $2'),
  )
    .required('Enter your postal code.')
    .matches(
      /^[ABCEGHJ-NPRSTVXY]\d[ABCEGHJ-NPRSTV-Z] \d[ABCEGHJ-NPRSTV-Z]\d$/,
      'Enter a Canadian postal code, such as M5W 1E6.',
    );

const signInCode = () =>
  typedString((typed) => typed.normalize('NFKC').replace(/[\s.-]/g, '')).matches(
    /^\d{6}$/,
    'Enter the 6 digits from the email.',
  );

export const codeRequestSchema = yup.object({ email: email() });
export const codeEntrySchema = codeRequestSchema.shape({
  code: signInCode().required('Enter the 6 digits from the email.'),
});
export const loginSchema = codeRequestSchema.shape({ code: signInCode() });
export const refreshSchema = yup.object({ refreshToken: typedString().required().max(200) });
export const socialSignInSchema = yup.object({
  issuer: typedString().required().max(500),
  idToken: typedString().required().max(10_000),
  nonce: typedString().required().min(16).max(200),
});

/** The notice topics whose e-mail can be switched off. Any other topic, such as 'receipts', is always sent. */
export const OPTIONAL_EMAIL_TOPICS = ['bookings', 'messages', 'support', 'application', 'payouts'];

export const profileSchema = yup.object({
  displayName: line('Your name', 40).required('Enter your name.'),
  phone: phone(),
  city: line('The city', 60).required('Choose your city.'),
  postalCode: postalCode(),
  photoId: id().nullable(),
});

export const profileChangeSchema = profileSchema.partial().shape({
  roles: yup.array(choice(['owner', 'provider'], 'Choose owner or provider.')).max(2),
  mutedTopics: yup
    .array(choice(OPTIONAL_EMAIL_TOPICS, 'That kind of email can’t be switched off.'))
    .max(OPTIONAL_EMAIL_TOPICS.length),
});
