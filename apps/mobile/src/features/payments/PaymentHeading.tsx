import HandCoins from 'lucide-react-native/icons/hand-coins';

import { Amount, Chip, IconTile, Stack } from '../../ui';
import { APPEARANCE_BY_STATE } from './payment-appearance';
import type { Payment } from './queries';

const REFUND_APPEARANCE = { icon: HandCoins, tone: 'warning' } as const;

export function PaymentHeading({ payment, status }: { payment: Payment; status: string }) {
  const isRefund = payment.state === 'Confirmed' && payment.isRefundable;
  const { icon, tone } = isRefund ? REFUND_APPEARANCE : APPEARANCE_BY_STATE[payment.state];

  return (
    <Stack aria-live="polite" align="center" gap="xs" paddingY="sm">
      <IconTile large icon={icon} tone={tone} />
      <Amount variant="display" amountPaise={payment.amountPaise} />
      <Chip tone={tone} label={status} />
    </Stack>
  );
}
