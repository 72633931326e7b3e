import { countDaysBetween, parseBankReference, parsePhoneNumber } from '@chit/domain';

import type { StatementCells } from './statement-layout.ts';
import { removeUpiAddresses } from './upi-address.ts';

/** A transfer made before a weekend or a holiday is posted some days later. */
const MAXIMUM_POSTING_DELAY_DAYS = 4;

/** The reference of a UPI or IMPS transfer. Four leading zeros indicate a padded cheque number. */
const RRN = /^(?!0000)\d{12}$/;
/** The reference of a NEFT or RTGS transfer. A run of X indicates a masked account number. */
const UTR = /^(?=[A-Z])(?=(?:[A-Z]*\d){7})(?!.*XXX)(?:[A-Z\d]{16}|[A-Z\d]{22})$/;
const CHANNEL = /(?<![A-Z])(UPI|IMPS|NEFT|RTGS|CASH|CHQ|CHEQUE|CLG|INT|INTEREST)(?![A-Z])/;
const ACCOUNT_OR_PHONE_NUMBER =
  /\b(A\/C|AC|ACC|ACCT|ACCOUNT|FROM|FRM|TO|MOB|MOBILE|PH|PHONE)[ .]*(NO|NUMBER)?[ .:]*\d+\b/g;
/** Twelve digits directly after the channel, a label or the payer's IFSC. */
const LABELLED_RRN =
  /\b(?:UPI|IMPS|NEFT|RRN|UTR|REF|[A-Z]{4}0\w{6})(?:\W+(?:CR|IN|NO|P2A|P2P|P2M))?\W*(\d{12})\b/;

export function hasReferenceFormat(token: string): boolean {
  return RRN.test(token) || UTR.test(token.toUpperCase());
}

/**
 * Returns the references from the row's most trustworthy source. Other numbers are excluded: one
 * that recurs in the payer's next transfer would make two credits look like one.
 */
export function findBankReferences(
  cells: StatementCells,
  narration: string,
  date: string,
): string[] {
  const declaredReference = parseBankReference(removeZeroPadding(cells.utr));
  if (declaredReference !== null && /[1-9]/.test(declaredReference)) return [declaredReference];

  // The general reference column can hold a number that is internal to the bank.
  const columnText = removeZeroPadding(cells.reference);
  const columnReferences = RRN.test(columnText)
    ? [columnText]
    : findReferencesInText(columnText, date);
  return selectFirstNonEmpty([
    columnReferences.filter((reference) => narration.toUpperCase().includes(reference)),
    findReferencesInText(narration, date),
    columnReferences,
  ]);
}

/** Banks pad the six digits of a cheque number with zeros. */
export function findChequeNumber({ cheque = '', reference = '' }: StatementCells): string | null {
  return /^0*(?!0{6})(\d{6})$/.exec(cheque || reference)?.[1] ?? null;
}

function removeZeroPadding(text = ''): string {
  return text.replace(/^0+(?=\d{12}$|[a-z]\w{15}$)/i, '');
}

function findReferencesInText(text: string, date: string): string[] {
  const searchText = removeUpiAddresses(text).toUpperCase().replace(ACCOUNT_OR_PHONE_NUMBER, '$1');
  const tokens = searchText
    .split(/[^A-Z\d]+/)
    .map((token) => token.replace(/^(UPI|IMPS|RRN|UTR|REF)(?=\d{12}$)/, ''));
  const rrns = [...new Set(tokens.filter((token) => RRN.test(token)))];
  const labelledNumber = LABELLED_RRN.exec(searchText)?.[1];
  const labelledRrns = rrns.filter((rrn) => rrn === labelledNumber);
  // A later token of the same format is in the payer's name or note.
  const utrs = tokens.filter((token) => UTR.test(token)).slice(0, 1);
  const nonPhoneRrns = rrns.filter(
    (rrn) => !rrn.startsWith('91') || parsePhoneNumber(rrn) === null,
  );
  const rankedRrns = [
    rrns.filter((rrn) => isRrnOfDate(rrn, date)).slice(0, 1),
    labelledRrns.filter((rrn) => nonPhoneRrns.includes(rrn)),
    nonPhoneRrns,
    labelledRrns,
  ];

  const channel = CHANNEL.exec(searchText)?.[1];
  if (channel === undefined) return selectFirstNonEmpty([utrs, ...rankedRrns]);
  if (channel === 'UPI' || channel === 'IMPS') return selectFirstNonEmpty(rankedRrns);
  if (channel === 'NEFT' || channel === 'RTGS') return selectFirstNonEmpty([utrs, labelledRrns]);
  return labelledRrns;
}

function selectFirstNonEmpty(lists: string[][]): string[] {
  return lists.find((list) => list.length > 0) ?? [];
}

/** Most RRNs start with the last digit of the year and the three-digit day of the year. */
function isRrnOfDate(rrn: string, date: string): boolean {
  const year = date.slice(0, 4);
  const dayOfYear = countDaysBetween(`${year}-01-01`, date) + 1;
  const delayDays = dayOfYear - Number(rrn.slice(1, 4));
  return (
    rrn.startsWith(year.slice(-1)) && delayDays >= 0 && delayDays <= MAXIMUM_POSTING_DELAY_DAYS
  );
}
