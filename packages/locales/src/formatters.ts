import { formatRupees, formatTicketNumber, type Language } from '@chit/domain';

import { DATE_STYLES, formatDate } from './format-date.ts';
import { formatLakhs, formatPercent } from './format-number.ts';
import { translateReason } from './translate-reason.ts';

type Formatter = (value: never, language: Language) => string;

const DATE_FORMATTERS = DATE_STYLES.map((style): [string, Formatter] => [
  style,
  (value: string | Date, language) => formatDate(value, language, style),
]);

/** The formats that a placeholder can name, as in `{{amountPaise, rupees}}`. */
export const FORMATTERS: Record<string, Formatter> = {
  rupees: formatRupees,
  lakhs: formatLakhs,
  percent: formatPercent,
  ticket: formatTicketNumber,
  presetReason: translateReason,
  ...Object.fromEntries(DATE_FORMATTERS),
};
