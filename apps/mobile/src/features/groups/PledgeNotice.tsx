import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, Notice, useToast } from '../../ui';
import { useReleasePledge, type Ticket } from './queries';

export function PledgeNotice({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation();
  const toast = useToast();
  const releasePledge = useReleasePledge();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeSheet() {
    setIsConfirming(false);
    releasePledge.reset();
  }

  function reportSuccess() {
    closeSheet();
    toast.showSuccess(t('serviceRequests.outcomes.PledgeRelease'));
  }

  return (
    <>
      {ticket.isPledged && (
        <Notice
          message={t('groups.ticket.pledged')}
          action={{ label: t('groups.ticket.releasePledge'), onPress: () => setIsConfirming(true) }}
        />
      )}
      <ConfirmSheet
        visible={isConfirming}
        title={t('serviceRequests.operator.confirmTitles.PledgeRelease')}
        message={t('serviceRequests.operator.confirmMessages.PledgeRelease')}
        confirmLabel={t('groups.ticket.releasePledge')}
        confirmVariant="danger"
        busy={releasePledge.isPending}
        error={releasePledge.error}
        onConfirm={() =>
          releasePledge.mutate({ path: { membershipId: ticket.id } }, { onSuccess: reportSuccess })
        }
        onClose={closeSheet}
      />
    </>
  );
}
