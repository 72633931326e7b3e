import { SECOND_MS } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, useServerClock } from '../../api';
import { useIsOnline } from '../../device';
import { Button, CodeField, ErrorNotice, Notice, Stack } from '../../ui';
import { ResendButton } from './ResendButton';
import type { CodeEntryState } from './use-code-entry';

interface CodeEntryProps {
  entry: CodeEntryState;
  /** The resend delay of a code that was sent before this component mounted. */
  initialResendSeconds?: number;
  onComplete?: () => unknown;
}

export function CodeEntry({ entry, initialResendSeconds = 0, onComplete }: CodeEntryProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const serverClock = useServerClock();
  const { control, delivery, redemption } = entry;
  const error = redemption.error ?? delivery.error;
  const isLocked = hasErrorCode(error, 'CODE_LOCKED');

  function getResendSeconds(): number {
    // The server also refuses to send a code during a lockout.
    if (isLocked) {
      return (Date.parse(String(error.details.lockedUntil)) - serverClock.getTimeMs()) / SECOND_MS;
    }
    return delivery.isIdle ? initialResendSeconds : (delivery.data?.resendAfterSeconds ?? 0);
  }

  return (
    <Stack gap="md">
      <CodeField
        control={control}
        name="code"
        label={t('auth.code.label')}
        onComplete={isOnline ? onComplete : undefined}
      />
      <CodeErrorNotice error={error} />
      {delivery.isPending ? (
        <Button
          variant="text"
          compact
          busy
          label={t('auth.code.sending')}
          onPress={delivery.mutate}
        />
      ) : (
        <ResendButton
          key={isLocked ? 'locked' : delivery.submittedAt}
          delaySeconds={getResendSeconds()}
          disabled={!isOnline || redemption.isPending}
          onPress={delivery.mutate}
        />
      )}
    </Stack>
  );
}

function CodeErrorNotice({ error }: { error: unknown }) {
  const { t } = useTranslation();
  if (!hasErrorCode(error, 'CODE_INCORRECT')) return <ErrorNotice error={error} />;

  const count = Number(error.details.remainingAttemptCount);
  return <Notice tone="warning" message={t('auth.code.attemptsLeft', { count })} />;
}
