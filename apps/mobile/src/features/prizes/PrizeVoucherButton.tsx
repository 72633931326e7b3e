import { useTranslation } from 'react-i18next';

import { VoucherButton } from '../payouts/VoucherButton';
import type { Prize } from './queries';

export function PrizeVoucherButton({ prize }: { prize: Prize }) {
  const { t } = useTranslation();

  return (
    <VoucherButton
      path={`/memberships/${prize.membershipId}/prize/voucher`}
      title={t('prizes.voucher.title')}
      fileName={`prize-voucher-${prize.groupCode}-${prize.ticketNumber}`}
    />
  );
}
