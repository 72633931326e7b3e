import { DAY_MS, HOUR_MS, MINUTE_MS } from '@chit/domain';
import type { Translator } from '@chit/locales';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { useServerClock } from '../../api';
import { Chip } from '../../ui';

function describeWaitingTime(t: Translator, durationMs: number): string {
  const countUnits = (unitMs: number) => ({ count: Math.floor(durationMs / unitMs) });
  if (durationMs >= DAY_MS) return t('subscribers.waiting.days', countUnits(DAY_MS));
  if (durationMs >= HOUR_MS) return t('subscribers.waiting.hours', countUnits(HOUR_MS));
  if (durationMs >= MINUTE_MS) return t('subscribers.waiting.minutes', countUnits(MINUTE_MS));
  return t('subscribers.waiting.now');
}

/** How long a queue item has waited. `since` is an ISO instant. */
export function WaitingTimeChip({ since }: { since: string }) {
  const { t } = useTranslation();
  const durationMs = useServerClock().getTimeMs() - Date.parse(since);

  return (
    <Chip
      icon={Clock}
      tone={durationMs >= DAY_MS ? 'warning' : 'neutral'}
      label={describeWaitingTime(t, durationMs)}
    />
  );
}
