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

export function RequestActions({ request, isRecipient }: RequestActionsProps) {
  if (!isRecipient) return <AnswerButton request={request} answer="withdraw" />;

  return (
    <ButtonRow>
      <AnswerButton request={request} answer="decline" />
      {request.acceptedAt === null && <AnswerButton request={request} answer="accept" />}
    </ButtonRow>
  );
}

function AnswerButton({ request, answer }: { request: ServiceRequest; answer: RequestAnswer }) {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const user = useCurrentUser();
  const command = useAnswerRequest(answer);
  const [isConfirming, setIsConfirming] = useState(false);
  const isAcceptance = answer === 'accept';
  const acceptedTicket = isAcceptance ? request.ticket : null;
  const label = t(`serviceRequests.answers.${answer}.label`);

  function closeSheet() {
    setIsConfirming(false);
    command.reset();
  }

  function handleSuccess() {
    setIsConfirming(false);
    haptics.playFeedback('success');
  }

  return (
    <>
      <Button
        variant={isAcceptance ? 'primary' : 'secondary'}
        label={label}
        requiresConnection
        disabled={isAcceptance && !canReceiveTicket(user)}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t(`serviceRequests.answers.${answer}.title`)}
        message={t(
          isAcceptance
            ? 'serviceRequests.transfer.acceptMessage'
            : 'serviceRequests.closingMessage',
        )}
        amount={
          acceptedTicket === null
            ? undefined
            : {
                label: t('serviceRequests.ticket.remaining'),
                amountPaise: acceptedTicket.remainingPaise,
              }
        }
        confirmLabel={label}
        confirmVariant={isAcceptance ? 'primary' : 'danger'}
        busy={command.isPending}
        error={command.error}
        onConfirm={() =>
          command.mutate({ path: { requestId: request.id } }, { onSuccess: handleSuccess })
        }
        onClose={closeSheet}
      >
        {acceptedTicket && (
          <DetailRow
            label={t('serviceRequests.ticket.monthly')}
            value={formatRupees(calculateGrossInstalment(acceptedTicket))}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
