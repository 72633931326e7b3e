const SUMMARY_LABELS = [
  /^(grand|page|sub|transactions?)?totals?(of)?(amount|credits?|debits?|deposits?|withdrawals?|transactions?|paid)?(amount|count)?(inr|rs)?$/,
  /^(opening|closing)bal(ance)?(ason[a-z]{0,9})?(inr|rs)?$/,
  /^(bal|balance)?(broughtforward|carriedforward|bf|cf)$/,
  /^(statement|account)?summary$/,
  /^totals?for(the)?(day|month|page|period)$/,
  /^(total)?(no|number)of(transactions|credits|debits)$/,
];

/** Matches the whole cell, so that a payer named "Total Gas Agency" is not a summary. */
export function isSummaryLabel(text = ''): boolean {
  const letters = text.toLowerCase().replace(/\P{Letter}/gu, '');
  return SUMMARY_LABELS.some((label) => label.test(letters));
}
