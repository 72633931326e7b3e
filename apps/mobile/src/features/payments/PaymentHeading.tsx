import { Amount, Chip, IconTile, Stack } from '../../ui';
import { APPEARANCE_BY_STATE } from './payment-appearance';
import type { Payment } from './queries';

export function PaymentHeading({ payment, status }: { payment: Payment; status: string }) {
  const { icon, tone } = APPEARANCE_BY_STATE[payment.state];

  return (
    <Stack aria-live="polite" align="center" gap="xs" paddingY="sm">
      <IconTile large icon={icon} tone={tone} />
      <Amount variant="display" amountPaise={payment.amountPaise} />
      <Chip tone={tone} label={status} />
    </Stack>
  );
}
