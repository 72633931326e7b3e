import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Button, type ButtonAction } from '../controls/Button';
import { Icon } from '../primitives/Icon';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { TONE_COLORS, type Tone } from '../theme/colors';
import { SPACING } from '../theme/metrics';

const ICONS_BY_TONE: Partial<Record<Tone, LucideIcon>> = {
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** A button under the message. Use either this or `onPress`. */
  action?: ButtonAction;
  /** Makes the whole notice pressable, with a chevron. */
  onPress?: () => void;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon = ICONS_BY_TONE[tone] ?? Info,
  leading,
  action,
  onPress,
}: NoticeProps) {
  const { foreground, background } = TONE_COLORS[tone];
  const content = (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      align={action ? 'start' : 'center'}
      gap="md"
      paddingX="lg"
      paddingY="md"
      radius="md"
      background={background}
    >
      {leading ?? <Icon icon={icon} color={foreground} />}
      <Stack flex>
        {title !== undefined && (
          <Text weight="semibold" color={foreground}>
            {title}
          </Text>
        )}
        <Text variant="caption" color={foreground}>
          {message}
        </Text>
        {action && (
          <Stack align="start" style={{ marginTop: SPACING.sm }}>
            <Button variant="secondary" compact {...action} />
          </Stack>
        )}
      </Stack>
      {onPress && <Icon icon={ChevronRight} color={foreground} />}
    </Row>
  );

  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}
