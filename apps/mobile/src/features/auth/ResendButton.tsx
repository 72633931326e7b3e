import { formatCountdown, SECOND_MS } from '@chit/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonAction } from '../../ui';

interface ResendButtonProps extends Pick<ButtonAction, 'onPress' | 'disabled'> {
  /** Counted from the render that passes this value. */
  delaySeconds: number;
}

export function ResendButton({ delaySeconds, disabled, onPress }: ResendButtonProps) {
  const { t } = useTranslation();
  const [remainingMs, setRemainingMs] = useState(delaySeconds * SECOND_MS);

  useEffect(() => {
    // Timers pause while the user reads the SMS in another app, so ticks cannot be counted.
    const deadlineMs = Date.now() + delaySeconds * SECOND_MS;
    const timer = setInterval(
      () => setRemainingMs(Math.max(deadlineMs - Date.now(), 0)),
      SECOND_MS,
    );
    return () => clearInterval(timer);
  }, [delaySeconds]);

  const isWaiting = remainingMs > 0;
  const label = isWaiting
    ? t('auth.code.resendIn', { countdown: formatCountdown(remainingMs) })
    : t('auth.code.resend');

  return (
    <Button
      variant="text"
      compact
      label={label}
      disabled={isWaiting || disabled}
      onPress={onPress}
    />
  );
}
