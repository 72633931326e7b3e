import type { IdType } from '../vocabulary.ts';
import { parseIdentifier } from './normalize.ts';
import { hasValidVerhoeffChecksum } from './verhoeff.ts';

function parseAadhaar(text: string): string | null {
  const maskedNumber = parseIdentifier(text.replace(/[*•]/g, 'X'), /^X{8}\d{4}$/);
  if (maskedNumber !== null) return maskedNumber;

  const fullNumber = parseIdentifier(text, /^[2-9]\d{11}$/);
  return fullNumber !== null && hasValidVerhoeffChecksum(fullNumber) ? fullNumber : null;
}

export function parseIdNumber(idType: IdType, text: string): string | null {
  switch (idType) {
    case 'Aadhaar':
      return parseAadhaar(text);
    case 'VoterId':
      return parseIdentifier(text, /^[A-Z]{3}\d{7}$/);
    case 'Passport':
      return parseIdentifier(text, /^[A-Z][A-Z\d]\d{6}$/);
    case 'DrivingLicence':
      // Formats vary by state and year, so only the state code, length and serial are checked.
      return parseIdentifier(text.replace(/\//g, ''), /^[A-Z]{2}[A-Z\d]{4,15}\d{3}$/);
  }
}

/** Accepts only an individual's PAN, whose fourth letter is P. */
export function parsePan(text: string): string | null {
  return parseIdentifier(text, /^[A-Z]{3}P[A-Z]\d{4}[A-Z]$/);
}

/** Checks the format of a GSTIN: state code, PAN, registration index, Z, check character. */
export function parseGstNumber(text: string): string | null {
  return parseIdentifier(text, /^\d{2}[A-Z]{5}\d{4}[A-Z][1-9A-Z]Z[A-Z\d]$/);
}
