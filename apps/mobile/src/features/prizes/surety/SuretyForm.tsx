import { translateReason } from '@chit/locales';
import { noop } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAppLanguage } from '../../../session';
import {
  Button,
  ConfirmSheet,
  DetailRow,
  IntroductionCard,
  Notice,
  Screen,
  StaleDataNotice,
  useConfirmedSubmission,
  type QueryState,
} from '../../../ui';
import { useSubmitSurety, type Prize } from '../queries';
import { SuretyFields } from './SuretyFields';
import type { SuretyDraft } from './use-surety-draft';
import { useSuretyForm } from './use-surety-form';

interface SuretyFormProps {
  title: string;
  subtitle: string;
  prize: Prize;
  query: QueryState<Prize>;
  draft: SuretyDraft;
}

export function SuretyForm({ prize, query, draft, ...header }: SuretyFormProps) {
  const { t } = useTranslation();
  const { language } = useAppLanguage();
  const { membershipId, surety, pledgeableTickets, remainingLiabilityPaise } = prize;
  const command = useSubmitSurety();
  const { control, handleSubmit, subscribe } = useSuretyForm(prize, draft.input);
  // Leaving needs no question, because the draft keeps the input.
  const submission = useConfirmedSubmission(command, false);
  const [type, pledgedId] = useWatch({ control, name: ['type', 'pledgedMembershipId'] });
  const pledgedTicket = pledgeableTickets.find((ticket) => ticket.membershipId === pledgedId);
  const { saveInput } = draft;

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => saveInput(values) }),
    [subscribe, saveInput],
  );

  function finishSubmission() {
    void draft.deleteInput();
    submission.leaveForm(t('prizes.surety.sent'));
  }

  const submitSurety = handleSubmit(({ documents = [], ...fields }) => {
    const documentFileIds = documents.flatMap(({ fileId }) => fileId ?? []);
    // Unlike `onSuccess`, the promise settles even if a live update has already removed the form.
    // The sheet shows the error.
    command
      .mutateAsync({ path: { membershipId }, body: { ...fields, documentFileIds } })
      .then(finishSubmission, noop);
  });

  return (
    <Screen
      {...header}
      gap="lg"
      footer={
        <Button
          label={t('prizes.surety.send')}
          requiresConnection
          onPress={handleSubmit(submission.openSheet)}
        />
      }
    >
      <StaleDataNotice query={query} />
      {surety?.rejectionReason ? (
        <Notice
          tone="danger"
          title={t('prizes.timeline.rejected')}
          message={translateReason(surety.rejectionReason, language)}
        />
      ) : null}
      <IntroductionCard
        icon={ShieldCheck}
        title={t('prizes.surety.heading', { transferPaise: prize.transferPaise })}
        message={t('prizes.surety.purpose', { remainingLiabilityPaise })}
      />
      <SuretyFields control={control} pledgeableTickets={pledgeableTickets} />
      <ConfirmSheet
        {...submission.sheetProps}
        title={t('prizes.surety.send')}
        message={t('prizes.surety.sendEffect')}
        confirmLabel={t('ui.actions.submit')}
        onConfirm={submitSurety}
      >
        {type !== '' && (
          <DetailRow label={t('prizes.surety.type')} value={t(`ui.suretyType.${type}`)} />
        )}
        {type === 'Pledge' && pledgedTicket && (
          <Notice
            tone="warning"
            title={t('chits.groupTicket', pledgedTicket)}
            message={t('prizes.surety.pledgeEffect')}
          />
        )}
      </ConfirmSheet>
    </Screen>
  );
}
