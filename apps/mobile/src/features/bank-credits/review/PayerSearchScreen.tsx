import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListScreen, Notice, QueryBoundary, RowGroup, Screen } from '../../../ui';
import { PayableTicketRow } from '../../operator-payments/PayableTicketRow';
import type { PayableTicket } from '../../operator-payments/queries';
import { useTicketSearch } from '../../operator-payments/use-ticket-search';
import { CreditPaymentRow } from '../CreditPaymentRow';
import { CreditSummary } from '../CreditSummary';
import { useCredit, type BankCredit } from '../queries';
import { useAssignment } from './use-assignment';

export function PayerSearchScreen() {
  const { t } = useTranslation();
  const { creditId } = useLocalSearchParams<{ creditId: string }>();
  const creditQuery = useCredit(creditId);
  const { searchField, listProps } = useTicketSearch();
  const { openAssignment, assignmentSheet } = useAssignment(() =>
    router.dismissTo('/operator/bank-credits'),
  );
  const title = t('bankCredits.assign.title');

  function renderTicket(credit: BankCredit, ticket: PayableTicket) {
    const payer = {
      ...ticket,
      paymentId: ticket.holdPaymentId,
      expectedPaise: ticket.outstandingPaise,
    };
    return <PayableTicketRow ticket={ticket} onPress={() => openAssignment({ credit, payer })} />;
  }

  function renderCredit(credit: BankCredit) {
    const summary = (
      <RowGroup>
        <CreditSummary credit={credit} />
        {credit.payment && <CreditPaymentRow payment={credit.payment} />}
      </RowGroup>
    );
    if (credit.state !== 'Review') {
      return (
        <Screen title={title}>
          {summary}
          <Notice message={t('errors.ALREADY_HANDLED')} />
        </Screen>
      );
    }
    return (
      <ListScreen
        {...listProps}
        title={title}
        layout="joined"
        header={
          <>
            {summary}
            {searchField}
          </>
        }
        renderItem={(ticket) => renderTicket(credit, ticket)}
      />
    );
  }

  return (
    <>
      <QueryBoundary query={creditQuery} title={title} skeleton={['card', 'field']}>
        {renderCredit}
      </QueryBoundary>
      {assignmentSheet}
    </>
  );
}
