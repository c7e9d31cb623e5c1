import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import type { Contact } from '../../../domain/auth/model';
import { refuseUnless } from '../../../domain/common/refusal';

/** E.164, or null for what is no mobile number. One without a country code is Korean. */
export function toE164(typed: string) {
  const number = parsePhoneNumberFromString(typed, {
    defaultCountry: 'KR',
    extract: false,
  });
  return number?.isValid() ? (number.number as string) : null;
}

export function contactFrom(typed: Contact): Contact {
  const phone = typed.phone && toE164(typed.phone);
  refuseUnless(phone || !typed.phone, 'badPhone', { field: 'phone' });
  return { email: typed.email, phone };
}
