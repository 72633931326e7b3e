import { listTransferFields } from '@chit/locales';
import { useTranslation } from 'react-i18next';

import { Card, DetailRow, Divider, Stack } from '../../ui';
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
      <Stack gap="sm">
        {listTransferFields(t, refund).map((field) => (
          <DetailRow key={field.label} {...field} />
        ))}
      </Stack>
      <VoucherButton
        path={`/refunds/${refund.id}/voucher`}
        title={t('refunds.voucher')}
        fileName={`refund-voucher-${refund.bankReference}`}
      />
    </Card>
  ));
}
