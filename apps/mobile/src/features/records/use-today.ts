import { toBusinessDate } from '@chit/domain';

import { useServerClock } from '../../api';

export function useToday(): string {
  return toBusinessDate(new Date(useServerClock().getTimeMs()));
}
