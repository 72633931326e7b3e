import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../../session';
import { ConfirmSheet, ListRow, Notice, RowGroup, TicketBadge, useToast } from '../../../ui';
import { useAssignCredit, type BankCredit, type LikelyPayer } from '../queries';

export interface Assignment {
  credit: BankCredit;
  payer: Omit<LikelyPayer, 'signals'>;
}

interface AssignmentSheetProps extends Assignment {
  onClose: () => void;
  onAssigned?: () => void;
}

/** Mount it only while open: a credit that a reversal has freed needs a new idempotency key. */
export function AssignmentSheet({ credit, payer, onClose, onAssigned }: AssignmentSheetProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const operator = useCurrentUser();
  const command = useAssignCredit();
  const { amountPaise } = credit;
  const { membershipId, expectedPaise } = payer;
  const body = { membershipId, paymentId: payer.paymentId ?? undefined };

  function finishAssignment() {
    onClose();
    toast.showSuccess(t('bankCredits.assign.done'));
    onAssigned?.();
  }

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
      onClose={onClose}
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
