import { divideRoundingDown, formatRupees, type Language } from '@chit/domain';

const LAKH_PAISE = 1_00_000_00;
export const CRORE_PAISE = 1_00_00_000_00;

/** Singular and plural forms. Only Telugu inflects a unit after a number. */
const UNIT_NAMES: Record<Language, Record<'lakh' | 'crore', [string, string]>> = {
  en: { lakh: ['lakh', 'lakh'], crore: ['crore', 'crore'] },
  hi: { lakh: ['लाख', 'लाख'], crore: ['करोड़', 'करोड़'] },
  ta: { lakh: ['லட்சம்', 'லட்சம்'], crore: ['கோடி', 'கோடி'] },
  te: { lakh: ['లక్ష', 'లక్షలు'], crore: ['కోటి', 'కోట్లు'] },
  kn: { lakh: ['ಲಕ್ಷ', 'ಲಕ್ಷ'], crore: ['ಕೋಟಿ', 'ಕೋಟಿ'] },
  ml: { lakh: ['ലക്ഷം', 'ലക്ഷം'], crore: ['കോടി', 'കോടി'] },
};

/** Formats 250 as '2.5', and 200 as '2'. */
function formatHundredths(hundredths: number): string {
  const whole = divideRoundingDown(hundredths, 100);
  const fraction = String(hundredths % 100)
    .padStart(2, '0')
    .replace(/0+$/, '');
  return fraction === '' ? String(whole) : `${whole}.${fraction}`;
}

/** Returns '₹2.5 lakh' or '₹1 crore'. An amount that would need rounding is written in full. */
export function formatLakhs(amountPaise: number, language: Language): string {
  const isCrores = amountPaise >= CRORE_PAISE;
  const unitPaise = isCrores ? CRORE_PAISE : LAKH_PAISE;
  const hundredthPaise = unitPaise / 100;
  if (amountPaise < LAKH_PAISE || amountPaise % hundredthPaise !== 0) {
    return formatRupees(amountPaise);
  }

  const [singular, plural] = UNIT_NAMES[language][isCrores ? 'crore' : 'lakh'];
  const unitName = amountPaise === unitPaise ? singular : plural;
  return `₹${formatHundredths(amountPaise / hundredthPaise)} ${unitName}`;
}

export function formatPercent(basisPoints: number): string {
  return `${formatHundredths(basisPoints)}%`;
}
