import { translateReason } from '@chit/locales';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAppLanguage } from '../../../session';
import {
  Button,
  ConfirmSheet,
  DetailRow,
  EmptyState,
  IntroductionCard,
  navigateBack,
  Notice,
  Screen,
  StaleDataNotice,
  useConfirmedSubmission,
  type QueryState,
} from '../../../ui';
import { useSubmitSurety, type Prize } from '../queries';
import { SuretyFields } from './SuretyFields';
import { useSuretyForm } from './use-surety-form';

interface SuretyFormProps {
  title: string;
  prize: Prize;
  query: QueryState<Prize>;
}

function SuretyStatus({ prize: { stage, stageStartedAt } }: { prize: Prize }) {
  const { t } = useTranslation();
  const isInReview = stage === 'SuretyReview';

  return (
    <EmptyState
      illustration="shield"
      title={t(isInReview ? 'prizes.timeline.inReview' : 'prizes.timeline.notNeeded')}
      message={isInReview ? t('prizes.timeline.sent', { submittedAt: stageStartedAt }) : undefined}
      action={{ label: t('ui.actions.done'), onPress: navigateBack }}
    />
  );
}

export function SuretyForm({ title, prize, query }: SuretyFormProps) {
  const { t } = useTranslation();
  const { language } = useAppLanguage();
  const { membershipId, stage, surety, pledgeableTickets, remainingLiabilityPaise } = prize;
  const isNeeded = stage === 'SuretyNeeded';
  const command = useSubmitSurety();
  const { control, formState, handleSubmit } = useSuretyForm(prize);
  const submission = useConfirmedSubmission(command, isNeeded && formState.isDirty);
  const [type, pledgedId] = useWatch({ control, name: ['type', 'pledgedMembershipId'] });
  const pledgedTicket = pledgeableTickets.find((ticket) => ticket.membershipId === pledgedId);
  const header = { title, subtitle: t('chits.groupTicket', prize) };

  const submitSurety = handleSubmit(({ documents = [], ...fields }) => {
    const documentFileIds = documents.flatMap(({ fileId }) => fileId ?? []);
    command.mutate(
      { path: { membershipId }, body: { ...fields, documentFileIds } },
      { onSuccess: () => submission.leaveForm(t('prizes.surety.sent')) },
    );
  });

  if (!isNeeded) {
    return (
      <Screen {...header}>
        <SuretyStatus prize={prize} />
      </Screen>
    );
  }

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
      {submission.discardSheet}
    </Screen>
  );
}
