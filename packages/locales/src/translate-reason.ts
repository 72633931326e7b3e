import { type Language, LANGUAGES } from '@chit/domain';

import { buildCatalog, type Catalog } from './catalog.ts';

/** The reasons that an operator can choose. A reason has the same index in every language. */
function listPresetReasons(language: Language): string[] {
  const catalog = buildCatalog(language) as Catalog;
  const sections: Record<string, string>[] = [
    catalog.bankAccounts.review.reasons,
    catalog.groups.cancellation.reasons,
    catalog.kyc.review.reasons,
    catalog.operatorAuctions.reschedule.reasons,
    catalog.operatorPayments.reject.reasons,
    catalog.operatorPayments.reverse.reasons,
    catalog.prizes.review.reasons,
    catalog.serviceRequests.operator.reasons,
  ];
  return sections.flatMap((section) =>
    Object.entries(section)
      .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1))
      .map(([, reason]) => reason),
  );
}

const PRESETS_BY_LANGUAGE = new Map(
  LANGUAGES.map((language) => [language, listPresetReasons(language)]),
);

/** Returns a preset reason of any language in `language`, and any other `reason` unchanged. */
export function translateReason(reason: string, language: Language): string {
  const sourcePresets = [...PRESETS_BY_LANGUAGE.values()].find((presets) =>
    presets.includes(reason),
  );
  if (sourcePresets === undefined) return reason;
  return PRESETS_BY_LANGUAGE.get(language)?.[sourcePresets.indexOf(reason)] ?? reason;
}
