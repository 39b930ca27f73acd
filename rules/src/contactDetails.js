// A North American number: an area code and an exchange that start with 2 to 9, and then four digits.
const PHONE_PATTERN = /(?:^|[^\d$])1?[2-9]\d\d[\s()./-]{0,4}[2-9]\d\d[\s./-]{0,3}\d\d[\s.-]?\d\d(?!\d)/;
const INTERNATIONAL_PHONE_PATTERN = /\+\d(?:[\s().-]{0,2}\d){9,14}/;
const EMAIL_PATTERN = /[^\s@](?:@| ?[([]at[)\]] ?)[^\s@.]{1,63}(?:\.| ?[([]dot[)\]] ?)[a-z]{2}/i;
const SPELLED_EMAIL_PATTERN =
  /\S (?:at|@) [^\s.]{1,63} dot (?:com|ca|net|org)\b|\S @ [^\s.]{1,63}\.(?:com|ca|net|org)\b/i;
const CONTACT_PATTERNS = [PHONE_PATTERN, INTERNATIONAL_PHONE_PATTERN, EMAIL_PATTERN, SPELLED_EMAIL_PATTERN];

const UNICODE_DASH_PATTERN = /[\u2010-\u2015\u2212]/g;

/** Whether `text` contains a phone number or an e-mail address. */
export function hasContactDetails(text) {
  const normalizedText = text.normalize('NFKC').replace(UNICODE_DASH_PATTERN, '-');
  return CONTACT_PATTERNS.some((pattern) => pattern.test(normalizedText));
}
