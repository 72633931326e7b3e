import type { Translator } from '@chit/locales';

import type { RosterEntry } from './queries';

export function describeHolder(
  t: Translator,
  entry: Pick<RosterEntry, 'isVacant' | 'isForeman' | 'holderName'>,
): string {
  if (entry.isVacant) return t('groups.roster.filters.vacant');
  if (entry.isForeman) return t('payments.foreman');
  return entry.holderName ?? t('ui.role.subscriber');
}
