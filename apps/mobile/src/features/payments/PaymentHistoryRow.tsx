import { formatRupees } from '@chit/domain';
import { describePaymentMonths, formatDate } from '@chit/locales';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAppLanguage } from '../../session';
import { ListRow, PaymentStateChip, Text } from '../../ui';
import { APPEARANCE_BY_STATE } from './payment-appearance';
import type { PaymentSummary } from './queries';

/** One of the signed-in user's payments, in a list of a single ticket's. */
export function PaymentHistoryRow({ payment }: { payment: PaymentSummary }) {
  const { t } = useTranslation();
  const { language } = useAppLanguage();
  const date = formatDate(payment.createdAt, language, 'shortDate');

  return (
    <ListRow
      {...APPEARANCE_BY_STATE[payment.state]}
      title={formatRupees(payment.amountPaise)}
      subtitle={`${describePaymentMonths(t, payment)} · ${date}`}
      trailing={
        payment.state === 'Confirmed' ? (
          <Text weight="semibold" color="primary">
            {t('payments.receipt.title')}
          </Text>
        ) : (
          <PaymentStateChip state={payment.state} />
        )
      }
      onPress={() => router.push(`/payments/${payment.id}`)}
    />
  );
}
