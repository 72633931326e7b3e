import type { Tone } from '../theme/colors';
import { Chip } from './Chip';

const MAX_DISPLAYED_COUNT = 999;

export function CountBadge({ count, tone = 'primary' }: { count: number; tone?: Tone }) {
  const label = count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
  return <Chip label={label} tone={count === 0 ? 'neutral' : tone} />;
}
