import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { ValidationError } from '../../errors/AppError.js';

/** Country code, and the prefixes that Mexico dropped in 2019 but people still type. */
const PREFIXED_NUMBER = /^(?:(?:00)?52)?(?:1|044|045|01)?(\d{10})$/;

/** Returns the E.164 form of a Mexican mobile number in any usual spelling. */
export function normalizePhone(input: string): string {
  const compactInput = input.normalize('NFKC').replace(/[\s().\p{Pd}\p{Cf}]/gu, '');
  const nationalNumber = PREFIXED_NUMBER.exec(compactInput.replace(/^\+(?=52)/, ''))?.[1];
  const phone = nationalNumber && parsePhoneNumberFromString(nationalNumber, 'MX');
  if (!phone || !phone.isValid()) {
    throw new ValidationError('invalid_phone', 'phone is not a ten-digit Mexican mobile number');
  }
  return phone.number;
}
