import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, ConfirmSheet, navigateBack, useToast } from '../../../ui';
import type { Subscriber } from '../../subscribers/queries';
import { useDismissMatch, useMatchHolder } from '../queries';

interface MatchActionsProps {
  holder: Subscriber;
  candidate: NonNullable<Subscriber['matchCandidate']>;
}

export function MatchActions({ holder, candidate }: MatchActionsProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const match = useMatchHolder();
  const dismissal = useDismissMatch();
  const [openSheet, setOpenSheet] = useState<'match' | 'dismissal' | null>(null);
  const names = { holderName: holder.name, candidateName: candidate.name };
  const input = { path: { userId: holder.id }, body: { candidateId: candidate.id } };

  function closeSheet() {
    setOpenSheet(null);
    match.reset();
    dismissal.reset();
  }

  function finishDismissal() {
    closeSheet();
    toast.showSuccess(t('groupImports.dismissal.done'));
    navigateBack();
  }

  return (
    <>
      <ButtonRow>
        {!candidate.isDismissed && (
          <Button
            variant="secondary"
            label={t('groupImports.dismissal.action')}
            requiresConnection
            onPress={() => setOpenSheet('dismissal')}
          />
        )}
        <Button
          label={t('groupImports.match.action')}
          requiresConnection
          onPress={() => setOpenSheet('match')}
        />
      </ButtonRow>
      <ConfirmSheet
        visible={openSheet === 'match'}
        title={t('groupImports.match.question')}
        message={t('groupImports.match.effect', names)}
        confirmLabel={t('groupImports.match.action')}
        busy={match.isPending}
        error={match.error}
        onConfirm={() => match.mutate(input, { onSuccess: closeSheet })}
        onClose={closeSheet}
      />
      <ConfirmSheet
        visible={openSheet === 'dismissal'}
        title={t('groupImports.dismissal.action')}
        message={t('groupImports.dismissal.effect', names)}
        confirmLabel={t('ui.actions.confirm')}
        busy={dismissal.isPending}
        error={dismissal.error}
        onConfirm={() => dismissal.mutate(input, { onSuccess: finishDismissal })}
        onClose={closeSheet}
      />
    </>
  );
}
