import { formatRupees, isPayable, type NextInstalment } from '@chit/domain';
import { describePaymentMonths, formatDate } from '@chit/locales';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppLanguage } from '../../../session';
import { Button, InstalmentStateChip, ListRow, Notice, RowGroup } from '../../../ui';
import { PaymentHistoryRow } from '../../payments';
import type { Chit } from '../queries';

const RECENT_PAYMENT_COUNT = 6;

export function PaymentsTab({ chit: { membershipId, nextInstalment, payments } }: { chit: Chit }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visiblePayments = isExpanded ? payments : payments.slice(0, RECENT_PAYMENT_COUNT);

  return (
    <>
      <RowGroup>
        {nextInstalment && isPayable(nextInstalment) && <UnpaidRow instalment={nextInstalment} />}
        {visiblePayments.map((payment) => (
          <PaymentHistoryRow key={payment.id} payment={payment} />
        ))}
        {visiblePayments.length < payments.length && (
          <Button
            compact
            variant="text"
            label={t('ui.actions.seeAll')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
      {payments.length === 0 && <Notice message={t('chits.noPayments')} />}
      <RowGroup>
        <ListRow
          icon={BookOpen}
          title={t('ledger.title')}
          subtitle={t('chits.ledgerHint')}
          onPress={() => router.push({ pathname: '/ledger', params: { membershipId } })}
        />
      </RowGroup>
    </>
  );
}

function UnpaidRow({ instalment }: { instalment: NextInstalment }) {
  const { t } = useTranslation();
  const { language } = useAppLanguage();
  const isOverdue = instalment.state === 'Overdue';
  const date = formatDate(instalment.dueDate, language, 'shortDate');

  return (
    <ListRow
      icon={CalendarClock}
      tone={isOverdue ? 'danger' : 'warning'}
      title={formatRupees(instalment.amountPaise)}
      subtitle={`${describePaymentMonths(t, instalment)} · ${date}`}
      trailing={<InstalmentStateChip state={isOverdue ? 'Overdue' : 'Due'} />}
    />
  );
}
