import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Amount } from './Amount';

export function AmountHeading({ label, amountPaise }: { label: string; amountPaise: number }) {
  return (
    <Stack accessible>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Amount variant="display" amountPaise={amountPaise} />
    </Stack>
  );
}
