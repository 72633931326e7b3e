import { listPaymentFields } from '@chit/locales';
import { useTranslation } from 'react-i18next';

import { DetailRow } from '../../ui';
import type { Payment } from './queries';

/** The rows of a card that repeat the payment's receipt. */
export function PaymentFields({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  return listPaymentFields(t, payment).map((field) => <DetailRow key={field.label} {...field} />);
}
