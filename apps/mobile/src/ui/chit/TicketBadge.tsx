import { formatTicketNumber } from '@chit/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '../primitives/Text';
import { FIXED_BOX_FONT_SCALE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeScope';

const WIDTH_DP = 48;
const HEIGHT_DP = 34;
const NOTCHED_OUTLINE =
  'M8 0H40a8 8 0 0 1 8 8v4a5 5 0 0 0 0 10v4a8 8 0 0 1-8 8H8a8 8 0 0 1-8-8v-4a5 5 0 0 0 0-10V8a8 8 0 0 1 8-8Z';

interface TicketBadgeProps {
  ticketNumber: number;
  /** Marks the user's own ticket, or the winner's. */
  highlighted?: boolean;
  /** Replaces the zero-padded number, for a badge that shows a count of tickets. */
  text?: string;
  accessibilityLabel?: string;
}

export function TicketBadge({
  ticketNumber,
  highlighted = false,
  text = formatTicketNumber(ticketNumber),
  accessibilityLabel,
}: TicketBadgeProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel ?? t('ui.ticket', { ticketNumber })}
      style={styles.badge}
    >
      <Svg width={WIDTH_DP} height={HEIGHT_DP} style={StyleSheet.absoluteFill}>
        <Path d={NOTCHED_OUTLINE} fill={highlighted ? colors.accent : colors.ticket} />
      </Svg>
      <Text
        maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}
        language="en"
        weight="semibold"
        color={highlighted ? 'onAccent' : 'white'}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { width: WIDTH_DP, height: HEIGHT_DP, alignItems: 'center', justifyContent: 'center' },
});
