import { RULES } from '../../config/rules.js';
import { ValidationError } from '../../errors/AppError.js';

function removeSeparators(text: string): string {
  return text.normalize('NFKC').toUpperCase().replace(new RegExp(RULES.separatorPattern, 'g'), '');
}

/** Returns a plate in upper case with hyphens, whatever separators were typed. */
export function normalizePlate(text: string): string {
  const plate = removeSeparators(text);
  if (!new RegExp(RULES.platePattern).test(plate)) {
    throw new ValidationError('invalid_plate', `plate does not match ${RULES.platePattern}`, {
      field: 'plate',
    });
  }
  // Groups are runs of letters or of digits, but a single leading letter joins its digits: A01-AAA.
  return plate.replace(/(?<=[A-Z\d][A-Z])(?=\d)|(?<=\d)(?=[A-Z])/g, '-');
}

export function normalizeLicenceNo(text: string): string {
  const licenceNo = removeSeparators(text);
  if (!new RegExp(RULES.licenceNoPattern).test(licenceNo)) {
    throw new ValidationError(
      'invalid_licence_no',
      `licenceNo does not match ${RULES.licenceNoPattern}`,
      { field: 'licenceNo' },
    );
  }
  return licenceNo;
}
