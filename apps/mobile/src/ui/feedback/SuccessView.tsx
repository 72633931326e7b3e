import { useEffect, type ReactNode } from 'react';

import { useDevice } from '../../device';
import { Amount } from '../chit/Amount';
import { Illustration } from '../illustrations/Illustration';
import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { useTitleVariant } from '../theme/use-title-variant';

interface SuccessViewProps {
  title: string;
  /** What happens next. */
  message?: string;
  amountPaise?: number;
  children?: ReactNode;
}

/** Heads a screen that confirms an action, and plays the success haptic when it mounts. */
export function SuccessView({ title, message, amountPaise, children }: SuccessViewProps) {
  const { haptics } = useDevice();
  const titleVariant = useTitleVariant();
  useEffect(() => haptics.playFeedback('success'), [haptics]);

  return (
    <Stack aria-live="polite" align="center" gap="xs" padding="sm">
      <Illustration name="success" size={amountPaise === undefined ? 'md' : 'sm'} />
      <Text role="heading" variant={titleVariant} align="center">
        {title}
      </Text>
      {amountPaise !== undefined && <Amount amountPaise={amountPaise} variant="display" />}
      {message !== undefined && (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      )}
      {children}
    </Stack>
  );
}
