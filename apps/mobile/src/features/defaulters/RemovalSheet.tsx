import { calculateRemovalRefund, formatRupees, parseRupees } from '@chit/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AmountField,
  buildAmountRule,
  ConfirmSheet,
  DetailRow,
  formatAmountInput,
  useConflictDetection,
  useToast,
  useValidatedForm,
} from '../../ui';
import { useRemoveSubscriber, type Defaulter } from './queries';

export function RemovalSheet({
  defaulter,
  onClose,
}: {
  defaulter: Defaulter;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const toast = useToast();
  const command = useRemoveSubscriber();
  const { membershipId, userName, cashPaidPaise } = defaulter;
  const { feePaise: maxPaise } = calculateRemovalRefund(defaulter);
  const { control, handleSubmit } = useValidatedForm(
    { feePaise: buildAmountRule({ minPaise: 0, maxPaise }) },
    { feePaise: formatAmountInput(maxPaise) },
  );
  const requestedFeePaise = parseRupees(useWatch({ control, name: 'feePaise' })) ?? maxPaise;
  const { refundPaise } = calculateRemovalRefund({ ...defaulter, requestedFeePaise });
  useConflictDetection(defaulter.stage, command, onClose);

  function reportSuccess() {
    onClose();
    toast.showSuccess(t('defaulters.stage.Removed'));
  }

  return (
    <ConfirmSheet
      visible
      title={t('defaulters.removal.confirmTitle', { userName })}
      amount={{ label: t('ui.ledgerEntryType.Refund'), amountPaise: refundPaise }}
      message={t('defaulters.removal.effect')}
      confirmLabel={t('ui.actions.remove')}
      confirmVariant="danger"
      busy={command.isPending}
      error={command.error}
      onConfirm={handleSubmit((body) =>
        command.mutate({ path: { membershipId }, body }, { onSuccess: reportSuccess }),
      )}
      onClose={onClose}
    >
      <DetailRow label={t('refunds.amountPaid')} value={formatRupees(cashPaidPaise)} />
      <AmountField
        control={control}
        name="feePaise"
        label={t('refunds.removalFee')}
        hint={t('defaulters.removal.feeHint', { maxPaise })}
      />
    </ConfirmSheet>
  );
}
