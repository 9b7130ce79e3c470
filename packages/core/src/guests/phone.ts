import { AsYouType, parseDigits, parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Four digits such as 0042 are the end of a number, not a call abroad. */
function isInternational(phone: string): boolean {
  return /^[\s(]*(\+|00(\D*\d){3})/.test(phone.normalize('NFKC'));
}

/** Without an extension. */
function digitsOf(phone: string): string {
  return parseDigits(phone.replace(/\s*(ext\.?|x|#)\s*\d+\s*$/i, ''));
}

/**
 * The digit strings that a phone number, or the start of one, may be written as: as typed,
 * international, national, and national without its trunk prefix.
 */
export function phoneForms(phone: string): string[] {
  const digits = digitsOf(phone);
  const significant = digits.replace(/^0+/, '');
  const forms = [digits];
  const whole = parsePhoneNumberFromString(`+${significant}`);
  if (isInternational(phone) || (digits === significant && whole?.isValid())) {
    const typing = new AsYouType();
    typing.input(`+${significant}`);
    forms.push(significant, whole?.nationalNumber ?? typing.getNumber()?.nationalNumber ?? '');
    if (whole?.isPossible()) forms.push(parseDigits(whole.formatNational()));
  } else if (significant.length > 4) {
    forms.push(significant);
  }
  return [...new Set(forms)].filter(Boolean);
}

/** Whether two numbers reach the same phone, however each is written. */
export function samePhone(a: string, b: string): boolean {
  const forms = phoneForms(a);
  return phoneForms(b).some((form) => forms.includes(form));
}

/** A number as a phone dials it: digits, after a plus sign if it is international. */
export function dialable(phone: string): string {
  const digits = digitsOf(phone.replace('(0)', ''));
  return isInternational(phone) ? `+${digits.replace(/^0+/, '')}` : digits;
}
