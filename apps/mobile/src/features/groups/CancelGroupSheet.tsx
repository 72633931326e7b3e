import { sumPaise } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import { ReasonSheet, useToast } from '../../ui';
import { useCancelGroup, type Group } from './queries';

export function CancelGroupSheet({ group, onClose }: { group: Group; onClose: () => void }) {
  const { t } = useTranslation();
  const toast = useToast();
  const cancelGroup = useCancelGroup();
  const refundPaise = sumPaise(group.roster.map(({ balancePaise }) => balancePaise));

  function reportSuccess() {
    onClose();
    toast.showSuccess(t('groups.cancellation.done'));
  }

  return (
    <ReasonSheet
      visible
      title={t('groups.cancellation.question', { groupCode: group.code })}
      amount={
        refundPaise > 0
          ? { label: t('groups.cancellation.refund'), amountPaise: refundPaise }
          : undefined
      }
      message={t('groups.cancellation.effect')}
      reasons={[
        t('groups.cancellation.reasons.tooFewSubscribers'),
        t('groups.cancellation.reasons.notPermitted'),
      ]}
      confirmLabel={t('groups.cancellation.action')}
      cancelLabel={t('ui.actions.back')}
      busy={cancelGroup.isPending}
      error={cancelGroup.error}
      onConfirm={(reason) =>
        cancelGroup.mutate(
          { path: { groupId: group.id }, body: { reason } },
          { onSuccess: reportSuccess },
        )
      }
      onClose={onClose}
    />
  );
}
