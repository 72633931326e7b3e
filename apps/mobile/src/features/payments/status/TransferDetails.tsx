import { formatDecimalRupees, formatRupees } from '@chit/domain';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { Card, CopyRow, Divider, ListRow, RowGroup, Section } from '../../../ui';
import type { Payment } from '../queries';

export function TransferDetails({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const { payee, amountPaise } = payment;
  if (payee === null) return null;

  return (
    <>
      <Section
        title={t('payments.send.transferTitle')}
        description={t('payments.send.transferHint')}
      >
        <Card gap="sm">
          <CopyRow label={t('payments.send.payeeName')} value={payee.payeeName} />
          <CopyRow label={t('payments.send.accountNumber')} value={payee.accountNumber} />
          <CopyRow label={t('payments.send.ifsc')} value={payee.ifsc} />
          <CopyRow label={t('payments.send.upiAddress')} value={payee.upiAddress} />
          <Divider dashed />
          <CopyRow
            label={t('payments.send.amount')}
            value={formatRupees(amountPaise)}
            copyText={formatDecimalRupees(amountPaise)}
          />
          <CopyRow label={t('payments.fields.reference')} value={payment.reference} />
        </Card>
      </Section>
      <RowGroup>
        <ListRow
          icon={MapPin}
          title={t('payments.send.branchTitle')}
          subtitle={t('payments.send.branchHint')}
          onPress={() => router.push('/branches')}
        />
      </RowGroup>
    </>
  );
}
