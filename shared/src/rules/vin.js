// The check digit is defined in 49 CFR 565.15.
const POSITION_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
const CHARACTERS_BY_VALUE = '0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ';

export const tidyVin = (text) => text.replace(/[\s-]/g, '').toUpperCase();

/** Why a tidied VIN cannot be right, or null. */
export function vinProblem(vin) {
  if (/[IOQ]/.test(vin)) return 'A VIN never contains I, O or Q. Look for a 1 or a 0 instead.';
  if (/[^A-Z0-9]/.test(vin)) return 'A VIN has only letters and digits.';
  if (vin.length !== 17) return `A VIN has 17 characters. This has ${vin.length}.`;
  return null;
}

/** Many VINs from outside North America have no check digit, so a mismatch only warns. */
export function hasMatchingCheckDigit(vin) {
  const sum = POSITION_WEIGHTS.reduce(
    (total, weight, i) => total + weight * (CHARACTERS_BY_VALUE.indexOf(vin[i]) % 10),
    0,
  );
  return vin[8] === '0123456789X'[sum % 11];
}
