import { formatPhoneNumber } from '@chit/domain';
import { formatDate, translateReason } from '@chit/locales';
import { useTranslation } from 'react-i18next';

import { useAppLanguage } from '../../session';
import { Card, Divider, Stack, StatusTimeline, Text, type TimelineStep } from '../../ui';
import { isAwaitingRecipient } from './describe-request';
import type { ServiceRequest } from './queries';

interface RequestProgressProps {
  request: ServiceRequest;
  isRecipient?: boolean;
}

function useSteps({ request, isRecipient }: RequestProgressProps): TimelineStep[] {
  const { t } = useTranslation();
  const { language } = useAppLanguage();
  const { acceptedAt, reviewStartedAt, closedAt, rejectionCause, targetPhone } = request;
  const formatInstant = (instant: string | null) =>
    instant === null ? undefined : formatDate(instant, language, 'dateTime');

  const steps: TimelineStep[] = [
    {
      title: t(
        request.isStartedByOperator
          ? 'serviceRequests.steps.startedByBranch'
          : 'serviceRequests.sent',
      ),
      subtitle: formatInstant(request.createdAt),
      state: 'done',
    },
  ];
  if (acceptedAt !== null) {
    const title = t('serviceRequests.steps.accepted', request);
    steps.push({ title, subtitle: formatInstant(acceptedAt), state: 'done' });
  }
  if (isAwaitingRecipient(request) && targetPhone !== null) {
    const title = t(
      isRecipient ? 'serviceRequests.answerNeeded' : 'serviceRequests.steps.awaitingRecipient',
    );
    const subtitle = isRecipient ? undefined : formatPhoneNumber(targetPhone);
    steps.push({ title, subtitle, state: 'current' });
  }
  if (closedAt === null) {
    steps.push(
      {
        title: t(`serviceRequests.steps.${reviewStartedAt === null ? 'review' : 'inReview'}`),
        subtitle: formatInstant(reviewStartedAt),
        state: isAwaitingRecipient(request) && reviewStartedAt === null ? 'upcoming' : 'current',
      },
      { title: t(`ui.serviceRequestType.${request.type}`), state: 'upcoming' },
    );
  } else {
    steps.push({
      title: t(`serviceRequests.outcomes.${rejectionCause ?? request.type}`),
      subtitle:
        request.rejectionReason === null
          ? formatInstant(closedAt)
          : translateReason(request.rejectionReason, language),
      state: rejectionCause === null ? 'done' : 'failed',
    });
  }
  return steps;
}

export function RequestProgress({ request, isRecipient }: RequestProgressProps) {
  const { t } = useTranslation();
  const steps = useSteps({ request, isRecipient });

  return (
    <Card>
      <StatusTimeline steps={steps} />
      {request.details !== null && (
        <>
          <Divider dashed />
          <Stack>
            <Text variant="caption" color="textMuted">
              {request.isStartedByOperator
                ? t('serviceRequests.lostSim.check')
                : t('serviceRequests.fields.note')}
            </Text>
            <Text>{request.details}</Text>
          </Stack>
        </>
      )}
    </Card>
  );
}
