import type { ReactNode } from 'react';

import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { SPACING } from '../theme/metrics';

interface SectionProps {
  title: string;
  description?: string;
  trailing?: ReactNode;
  children: ReactNode;
}

export function Section({ title, description, trailing, children }: SectionProps) {
  return (
    <Stack gap="sm" style={{ marginTop: SPACING.xs }}>
      <Stack>
        <Row justify="between" wrap>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {trailing}
        </Row>
        {description !== undefined && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </Stack>
      {children}
    </Stack>
  );
}
