import parsePhoneNumber, { formatIncompletePhoneNumber } from 'libphonenumber-js';

/** The calling code of a number that is typed without one. */
export const DEFAULT_CALLING_CODE = '+7';

const NATIONAL_LENGTH = 10;
const MAX_INTERNATIONAL_LENGTH = 15;
// A leading 8 or 7 is a prefix before a mobile area code, or when ten more digits follow it.
const TRUNK_PREFIX = /^(8(?=[79])|7(?=9)|[78](?=\d{10}))/;

function groupNationalDigits(digits: string): string {
  const subscriberGroups = [digits.slice(3, 6), digits.slice(6, 8), digits.slice(8)];
  return `${digits.slice(0, 3)} ${subscriberGroups.filter(Boolean).join('-')}`.trim();
}

export function isInternationalInput(text: string): boolean {
  return text.startsWith('+');
}

/** Format typed or pasted `text` as `900 555-01-42`, or as `+49 151 23456789` outside +7. */
export function formatPhoneInput(text: string): string {
  const digits = text.replace(/\D/g, '');
  const isCompleteDefaultNumber = digits.startsWith('7') && digits.length > NATIONAL_LENGTH;
  if (text.includes('+') && !isCompleteDefaultNumber) {
    return formatIncompletePhoneNumber(`+${digits.slice(0, MAX_INTERNATIONAL_LENGTH)}`);
  }
  return groupNationalDigits(digits.replace(TRUNK_PREFIX, ''));
}

/** Return the E.164 form of a `formatPhoneInput()` result, or `null` if it is not valid. */
export function parsePhoneInput(text: string): string | null {
  const phone = parsePhoneNumber(isInternationalInput(text) ? text : DEFAULT_CALLING_CODE + text);
  return phone?.isValid() ? phone.number : null;
}

/** Format E.164 `phone` as `+7 900 555-01-42`, without break opportunities at its spaces. */
export function formatPhone(phone: string): string {
  const text = formatPhoneInput(phone);
  const fullText = isInternationalInput(text) ? text : `${DEFAULT_CALLING_CODE} ${text}`;
  return fullText.replaceAll(' ', '\u00A0');
}
