import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { Icon } from '../primitives/Icon';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { TONE_COLORS, type Tone } from '../theme/colors';
import { ThemeScope, useTheme } from '../theme/ThemeScope';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Chip({ label, tone = 'neutral', icon }: ChipProps) {
  const { foreground, background } = TONE_COLORS[tone];
  const { scheme } = useTheme();
  // The dark backgrounds of the tones have too little contrast with the summary card.
  const chipScheme = scheme === 'summary' ? 'light' : scheme;

  // The outer row keeps the chip at its content's width in a column that stretches its children.
  return (
    <Row style={styles.container}>
      <ThemeScope scheme={chipScheme}>
        <Row gap="xs" paddingY="xs" radius="md" background={background} style={styles.chip}>
          {icon && <Icon icon={icon} size="sm" color={foreground} />}
          <Text variant="label" align="center" color={foreground}>
            {label}
          </Text>
        </Row>
      </ThemeScope>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  chip: { paddingHorizontal: 10 },
});
