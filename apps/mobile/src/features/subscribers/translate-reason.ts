import type { Language } from '@chit/domain';
import type { i18n as I18n, ParseKeys } from 'i18next';

/** Returns a preset reason in its reader's language, and any other `reason` as it was typed. */
export function translateReason(
  i18n: I18n,
  reason: string,
  presetKeys: readonly ParseKeys[],
  readerLanguage: Language | null,
): string {
  const presetKey = presetKeys.find((key) => i18n.t(key) === reason);
  if (presetKey === undefined || readerLanguage === null) return reason;
  return i18n.getFixedT(readerLanguage)(presetKey);
}
