import { isValidExportRange, parseDate, type DateRange } from '@chit/domain';

import { DATE_RULE, formatDateInput, refineRule, useValidatedForm } from '../../ui';

function buildRules(input: { fromDate: string }) {
  const fromDate = parseDate(input.fromDate);
  return {
    fromDate: DATE_RULE,
    toDate: refineRule(
      DATE_RULE,
      (toDate) => fromDate === null || isValidExportRange({ fromDate, toDate }),
      'errors.EXPORT_RANGE_INVALID',
    ),
  };
}

export function formatRangeInput({ fromDate, toDate }: DateRange) {
  return { fromDate: formatDateInput(fromDate), toDate: formatDateInput(toDate) };
}

export type RangeForm = ReturnType<typeof useRangeForm>;

export function useRangeForm(initialRange: DateRange) {
  return useValidatedForm(buildRules, formatRangeInput(initialRange));
}
