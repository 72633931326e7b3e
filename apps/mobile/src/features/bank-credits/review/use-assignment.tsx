import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../../session';
import { ConfirmSheet, ListRow, Notice, RowGroup, TicketBadge, useToast } from '../../../ui';
import { useAssignCredit, type BankCredit, type LikelyPayer } from '../queries';

interface Assignment {
  credit: BankCredit;
  payer: Omit<LikelyPayer, 'signals'>;
}

/** The screen owns the sheet, because a successful assignment removes the credit's card. */
export function useAssignment(onAssigned?: () => void) {
  const { t } = useTranslation();
  const toast = useToast();
  const operator = useCurrentUser();
  const command = useAssignCredit();
  const [assignment, setAssignment] = useState<Assignment | null>(null);

  function closeSheet() {
    setAssignment(null);
    command.reset();
  }

  function finishAssignment() {
    closeSheet();
    toast.showSuccess(t('bankCredits.assign.done'));
    onAssigned?.();
  }

  function renderSheet({ credit, payer }: Assignment) {
    const { amountPaise } = credit;
    const { membershipId, expectedPaise } = payer;
    const body = { membershipId, paymentId: payer.paymentId ?? undefined };
    return (
      <ConfirmSheet
        visible
        title={t('bankCredits.assign.sheetTitle')}
        amount={{ label: t('bankCredits.assign.amount', { date: credit.date }), amountPaise }}
        message={t('bankCredits.assign.message')}
        confirmLabel={t('bankCredits.assign.action')}
        disabledReason={payer.userId === operator.id ? t('errors.SELF_APPROVAL') : null}
        busy={command.isPending}
        error={command.error}
        onClose={closeSheet}
        onConfirm={() =>
          command.mutate({ path: { creditId: credit.id }, body }, { onSuccess: finishAssignment })
        }
      >
        <RowGroup>
          <ListRow
            leading={<TicketBadge ticketNumber={payer.ticketNumber} />}
            title={payer.userName ?? t('payments.foreman')}
            subtitle={payer.groupCode}
          />
        </RowGroup>
        {expectedPaise !== amountPaise && (
          <Notice
            tone="warning"
            message={t('bankCredits.assign.difference', { expectedPaise, amountPaise })}
          />
        )}
      </ConfirmSheet>
    );
  }

  return { openAssignment: setAssignment, assignmentSheet: assignment && renderSheet(assignment) };
}
