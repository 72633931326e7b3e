import { calculateGrossInstalment, canReceiveTicket, formatRupees } from '@chit/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../device';
import { useCurrentUser } from '../../session';
import { Button, ButtonRow, ConfirmSheet, DetailRow } from '../../ui';
import { useAnswerRequest, type RequestAnswer, type ServiceRequest } from './queries';

interface RequestActionsProps {
  request: ServiceRequest;
  isRecipient: boolean;
}

interface AnswerSheetProps {
  request: ServiceRequest;
  answer: RequestAnswer;
  onClose: () => void;
}

function listAnswers({ request, isRecipient }: RequestActionsProps): RequestAnswer[] {
  if (!isRecipient) return ['withdraw'];
  return request.acceptedAt === null ? ['decline', 'accept'] : ['decline'];
}

export function RequestActions({ request, isRecipient }: RequestActionsProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [selectedAnswer, setSelectedAnswer] = useState<RequestAnswer | null>(null);
  const answers = listAnswers({ request, isRecipient });

  return (
    <>
      <ButtonRow>
        {answers.map((answer) => (
          <Button
            key={answer}
            variant={answer === 'accept' ? 'primary' : 'secondary'}
            label={t(`serviceRequests.answers.${answer}.label`)}
            requiresConnection
            disabled={answer === 'accept' && !canReceiveTicket(user)}
            onPress={() => setSelectedAnswer(answer)}
          />
        ))}
      </ButtonRow>
      {selectedAnswer !== null && answers.includes(selectedAnswer) && (
        <AnswerSheet
          request={request}
          answer={selectedAnswer}
          onClose={() => setSelectedAnswer(null)}
        />
      )}
    </>
  );
}

function AnswerSheet({ request, answer, onClose }: AnswerSheetProps) {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const command = useAnswerRequest(answer);
  const isAcceptance = answer === 'accept';
  const acceptedTicket = isAcceptance ? request.ticket : null;

  function handleSuccess() {
    onClose();
    haptics.playFeedback('success');
  }

  return (
    <ConfirmSheet
      visible
      title={t(`serviceRequests.answers.${answer}.title`)}
      message={t(
        isAcceptance ? 'serviceRequests.transfer.acceptMessage' : 'serviceRequests.closingMessage',
      )}
      amount={
        acceptedTicket === null
          ? undefined
          : {
              label: t('serviceRequests.ticket.remaining'),
              amountPaise: acceptedTicket.remainingPaise,
            }
      }
      confirmLabel={t(`serviceRequests.answers.${answer}.label`)}
      confirmVariant={isAcceptance ? 'primary' : 'danger'}
      busy={command.isPending}
      error={command.error}
      onConfirm={() =>
        command.mutate({ path: { requestId: request.id } }, { onSuccess: handleSuccess })
      }
      onClose={onClose}
    >
      {acceptedTicket && (
        <DetailRow
          label={t('serviceRequests.ticket.monthly')}
          value={formatRupees(calculateGrossInstalment(acceptedTicket))}
        />
      )}
    </ConfirmSheet>
  );
}
