import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { Icon } from '../primitives/Icon';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface FieldLayoutProps {
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** Puts a label and a hint above a control, and its error under it. */
export function FieldLayout({ label, hint, error, children }: FieldLayoutProps) {
  return (
    <Stack gap="xs">
      {label !== undefined && <Text weight="semibold">{label}</Text>}
      {hint !== undefined && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
      {children}
      {error !== undefined && (
        <Row accessible role="alert" aria-live="polite" gap="xs">
          <Icon icon={CircleAlert} size="sm" color="danger" />
          <Text variant="caption" weight="medium" color="danger">
            {error}
          </Text>
        </Row>
      )}
    </Stack>
  );
}
