import { Amount, Stack, Text } from '../../ui';

export function AmountHeading({ label, amountPaise }: { label: string; amountPaise: number }) {
  return (
    <Stack>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Amount variant="display" amountPaise={amountPaise} />
    </Stack>
  );
}
