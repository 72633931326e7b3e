import { describePaymentMonths } from '@chit/locales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, StaleDataNotice, type QueryState } from '../../../ui';
import type { Payment } from '../queries';

export interface PaymentViewProps {
  payment: Payment;
  query: QueryState<Payment>;
}

interface PaymentLayoutProps extends PaymentViewProps {
  title?: string;
  footer?: ReactNode;
  children: ReactNode;
}

export function PaymentLayout({ payment, query, title, footer, children }: PaymentLayoutProps) {
  const { t } = useTranslation();
  const subject = payment.isRefundable ? payment.groupCode : describePaymentMonths(t, payment);

  return (
    <Screen
      title={title ?? t('payments.title')}
      subtitle={`${payment.planName} · ${subject}`}
      footer={footer}
      onRefresh={query.refetch}
    >
      <StaleDataNotice query={query} />
      {children}
    </Screen>
  );
}
