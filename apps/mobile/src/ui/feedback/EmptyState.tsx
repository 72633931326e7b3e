import type { ReactNode } from 'react';

import { Card } from '../content/Card';
import { Button, type ButtonAction } from '../controls/Button';
import { Illustration, type IllustrationName } from '../illustrations/Illustration';
import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { useTitleVariant } from '../theme/use-title-variant';

export interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
  /** Content between the message and the actions. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryAction,
  children,
}: EmptyStateProps) {
  const titleVariant = useTitleVariant();

  return (
    <Card>
      <Stack gap="md" padding="xs">
        <Illustration name={illustration} />
        <Stack gap="xs">
          <Text role="heading" variant={titleVariant} align="center">
            {title}
          </Text>
          {message !== undefined && (
            <Text color="textMuted" align="center">
              {message}
            </Text>
          )}
        </Stack>
        {children}
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
      </Stack>
    </Card>
  );
}
