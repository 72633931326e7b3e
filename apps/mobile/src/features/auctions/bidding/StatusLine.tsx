import type { LucideIcon } from 'lucide-react-native';

import { Icon, Row, Text, type ColorName } from '../../../ui';

interface StatusLineProps {
  icon: LucideIcon;
  color: ColorName;
  text: string;
}

export function StatusLine({ icon, color, text }: StatusLineProps) {
  return (
    <Row justify="center" aria-live="polite">
      <Icon icon={icon} size="sm" color={color} />
      <Text variant="caption" weight="semibold" color={color}>
        {text}
      </Text>
    </Row>
  );
}
