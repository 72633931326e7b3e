import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api';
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
  const { control, delivery, redemption } = entry;
  const resendSeconds = delivery.isIdle ? initialResendSeconds : delivery.data?.resendAfterSeconds;

  return (
    <Stack gap="md">
      <CodeField
        control={control}
        name="code"
        label={t('auth.code.label')}
        onComplete={isOnline ? onComplete : undefined}
      />
      <CodeErrorNotice error={redemption.error ?? delivery.error} />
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
          key={delivery.submittedAt}
          delaySeconds={resendSeconds ?? 0}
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
