import { parseRupees } from '@chit/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../../api';
import { useActionBlocker } from '../../../session';
import {
  AmountField,
  AmountHeading,
  buildAmountRule,
  Card,
  CheckboxField,
  Divider,
  formatAmountInput,
  Notice,
  RootedNotice,
  Screen,
  Section,
  Stack,
  StaleDataNotice,
  SummaryCard,
  Text,
  useValidatedForm,
} from '../../../ui';
import { getCurrentDues } from '../current-dues';
import { PaymentBreakdown } from '../PaymentBreakdown';
import { PaymentRows } from '../PaymentRows';
import type { InstalmentQuote, useStartPayment } from '../queries';
import { CheckoutButton } from './CheckoutButton';
import { CheckoutSheet } from './CheckoutSheet';
import { MethodPicker } from './MethodPicker';
import { useCheckout } from './use-checkout';

/** UPI apps and banks refuse to send less than ₹1. */
const MINIMUM_PART_PAISE = 1_00;

interface PayFormProps {
  membershipId: string;
  quote: InstalmentQuote;
  query: UseQueryResult<InstalmentQuote>;
  startPayment: ReturnType<typeof useStartPayment>;
}

export function PayForm({ membershipId, quote, query, startPayment }: PayFormProps) {
  const { t } = useTranslation();
  const { payablePaise, upiLimitPaise, overduePaise, ticketNumber, instalments } = quote;
  const dues = getCurrentDues(quote, useToday());
  const laterPaise = payablePaise - dues.amountPaise;
  const blocker = useActionBlocker('pay');
  const partRule = buildAmountRule({ minPaise: MINIMUM_PART_PAISE, maxPaise: payablePaise });
  const { control, handleSubmit, reset } = useValidatedForm(
    ({ isPart }) => ({ ...(isPart && { partPaise: partRule }) }),
    { includesLater: false, isPart: false, partPaise: '' },
  );
  const [includesLater, isPart, partText] = useWatch({
    control,
    name: ['includesLater', 'isPart', 'partPaise'],
  });
  const partPaise = isPart ? parseRupees(partText) : null;
  const wholePaise = includesLater ? payablePaise : dues.amountPaise;
  const amountPaise = Math.min(partPaise ?? wholePaise, payablePaise);
  const checkout = useCheckout({ amountPaise, upiLimitPaise });

  function submitPayment() {
    const body = { method: checkout.method, amountPaise };
    startPayment.mutate({ path: { membershipId }, body }, { onSuccess: checkout.openPayment });
  }

  return (
    <Screen
      title={t('payments.pay.title')}
      subtitle={`${quote.planName} · ${t('ui.ticket', { ticketNumber })}`}
      onRefresh={query.refetch}
      footer={
        <CheckoutButton
          label={checkout.payLabel}
          quoteQuery={query}
          onPress={handleSubmit(() => checkout.setIsSheetOpen(true))}
        />
      }
    >
      <StaleDataNotice query={query} />
      <SummaryCard gap="none">
        <AmountHeading label={t('payments.checkout.amount')} amountPaise={amountPaise} />
        <Text variant="caption" color="textMuted">
          {t(
            amountPaise === dues.amountPaise ? 'payments.pay.dueOn' : 'dashboard.payments.dueOn',
            dues,
          )}
        </Text>
      </SummaryCard>
      {overduePaise > 0 && (
        <Notice tone="danger" message={t('payments.pay.overdue', { overduePaise })} />
      )}
      {quote.unconfirmedPayments.length > 0 && (
        <Section title={t('payments.pay.unconfirmedTitle')}>
          <PaymentRows payments={quote.unconfirmedPayments} navigation="replace" />
        </Section>
      )}
      <Card gap="sm">
        <PaymentBreakdown
          instalments={amountPaise > dues.amountPaise ? instalments : dues.instalments}
          amountPaise={amountPaise}
          paidEarlierPaise={instalments[0]?.paidPaise}
          unconfirmedPaise={quote.unconfirmedPaise}
        />
        <Divider dashed />
        <Stack>
          {laterPaise > 0 && !isPart && (
            <CheckboxField
              control={control}
              name="includesLater"
              label={t('payments.pay.includeLater', {
                laterPaise,
                dueDate: instalments.at(-1)?.dueDate,
              })}
            />
          )}
          <CheckboxField control={control} name="isPart" label={t('payments.pay.payPart')} />
        </Stack>
        {isPart && (
          <AmountField control={control} name="partPaise" label={t('payments.pay.partAmount')} />
        )}
      </Card>
      {amountPaise > upiLimitPaise && checkout.hasUpiApp && (
        <Notice
          message={t('payments.pay.overLimit', { upiLimitPaise })}
          action={{
            label: t('payments.pay.payLimit', { upiLimitPaise }),
            onPress: () =>
              reset({ includesLater, isPart: true, partPaise: formatAmountInput(upiLimitPaise) }),
          }}
        />
      )}
      {blocker?.reason === 'rooted' ? (
        <RootedNotice message={blocker.message} />
      ) : (
        <MethodPicker checkout={checkout} />
      )}
      <CheckoutSheet checkout={checkout} command={startPayment} onConfirm={submitPayment} />
    </Screen>
  );
}
