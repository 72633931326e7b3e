import { useTranslation } from 'react-i18next';

import { Section } from '../../../ui';
import { PaymentRows } from '../PaymentRows';
import type { JoinQuote } from '../queries';

export function HeldTickets({ holds }: Pick<JoinQuote, 'holds'>) {
  const { t } = useTranslation();
  if (holds.length === 0) return null;

  return (
    <Section title={t('payments.join.holdsTitle')}>
      <PaymentRows payments={holds} navigation="replace" />
    </Section>
  );
}
