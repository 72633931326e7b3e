import type { Tone } from '../theme/colors';
import { Chip } from './Chip';

const MAXIMUM_DISPLAYED_COUNT = 999;

export function CountBadge({ count, tone = 'primary' }: { count: number; tone?: Tone }) {
  const label = count > MAXIMUM_DISPLAYED_COUNT ? `${MAXIMUM_DISPLAYED_COUNT}+` : String(count);
  return <Chip label={label} tone={count === 0 ? 'neutral' : tone} />;
}
