import { Amount, DetailRow, Divider, Stack } from '../../ui';

/** Shows how the amount above it is reached. A single line would only repeat that amount. */
export function AmountLines({ lines }: { lines: { label: string; amountPaise: number }[] }) {
  if (lines.length < 2) return null;

  return (
    <Stack gap="sm">
      <Divider dashed />
      {lines.map(({ label, amountPaise }) => (
        <DetailRow key={label} label={label} value={<Amount amountPaise={amountPaise} />} />
      ))}
    </Stack>
  );
}
