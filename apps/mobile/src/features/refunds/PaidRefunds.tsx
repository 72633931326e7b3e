import { useTranslation } from 'react-i18next';

import { Card, Divider } from '../../ui';
import { TransferFields } from '../payouts/TransferFields';
import { VoucherButton } from '../payouts/VoucherButton';
import type { RefundSource } from './queries';
import { RefundAmount } from './RefundAmount';

export function PaidRefunds({ source }: { source: RefundSource }) {
  const { t } = useTranslation();

  return source.paidRefunds.map((refund) => (
    <Card key={refund.id}>
      <RefundAmount
        label={t('refunds.state.Paid')}
        refund={refund}
        removalFeePaise={source.feePaise}
      />
      <Divider dashed />
      <TransferFields transfer={refund} />
      <VoucherButton
        path={`/refunds/${refund.id}/voucher`}
        title={t('refunds.voucher')}
        fileName={`refund-voucher-${refund.bankReference}`}
      />
    </Card>
  ));
}
