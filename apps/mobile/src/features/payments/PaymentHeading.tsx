import HandCoins from 'lucide-react-native/icons/hand-coins';

import { Amount, Chip, IconTile, Stack } from '../../ui';
import { APPEARANCE_BY_STATE } from './payment-appearance';
import type { Payment } from './queries';

function getAppearance({ state, isRefundable, refundedAt }: Payment) {
  if (state !== 'Confirmed' || !isRefundable) return APPEARANCE_BY_STATE[state];
  return { icon: HandCoins, tone: refundedAt === null ? 'warning' : 'success' } as const;
}

export function PaymentHeading({ payment, status }: { payment: Payment; status: string }) {
  const { icon, tone } = getAppearance(payment);

  return (
    <Stack aria-live="polite" align="center" gap="xs" paddingY="sm">
      <IconTile large icon={icon} tone={tone} />
      <Amount variant="display" amountPaise={payment.amountPaise} />
      <Chip tone={tone} label={status} />
    </Stack>
  );
}
