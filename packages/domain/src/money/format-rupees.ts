import { divideRoundingDown, PAISE_PER_RUPEE } from './paise.ts';

function splitAmount(amountPaise: number): { sign: string; rupees: string; paise: string } {
  if (!Number.isSafeInteger(amountPaise)) {
    throw new RangeError(`amountPaise (${amountPaise}) must be a safe integer`);
  }
  const absolutePaise = Math.abs(amountPaise);
  return {
    sign: amountPaise < 0 ? '-' : '',
    rupees: String(divideRoundingDown(absolutePaise, PAISE_PER_RUPEE)),
    paise: String(absolutePaise % PAISE_PER_RUPEE).padStart(2, '0'),
  };
}

/** Groups the last three digits, then pairs. Intl.NumberFormat varies by locale and platform. */
function groupDigits(digits: string): string {
  return digits.replace(/\B(?=(\d{2})*\d{3}$)/g, ',');
}

/** Returns '₹4,25,000.00', for a column of amounts whose decimal points must align. */
export function formatRupeesWithPaise(amountPaise: number): string {
  const { sign, rupees, paise } = splitAmount(amountPaise);
  return `${sign}₹${groupDigits(rupees)}.${paise}`;
}

/** Returns '₹4,25,000', '₹7,983.34' or '-₹500'. */
export function formatRupees(amountPaise: number): string {
  return formatRupeesWithPaise(amountPaise).replace(/\.00$/, '');
}

/** Returns '9000.00', the form that UPI links and spreadsheets parse. */
export function formatDecimalRupees(amountPaise: number): string {
  const { sign, rupees, paise } = splitAmount(amountPaise);
  return `${sign}${rupees}.${paise}`;
}
