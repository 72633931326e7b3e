import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '../primitives/Icon';
import { IconTile } from '../primitives/IconTile';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import type { ColorName, Tone } from '../theme/colors';
import { CONTROL_HEIGHT_DP, SPACING } from '../theme/metrics';
import { useIsRowWidthLimited, useTextWidthScale } from '../theme/use-text-width-scale';

/** With less width than this for the text, `leading` and `trailing` get lines of their own. */
const MINIMUM_TEXT_WIDTH_DP = 104;

interface ListRowProps {
  title: string;
  /** An element updates without re-rendering the row, as a countdown must. */
  subtitle?: string | ReactElement;
  subtitleColor?: ColorName;
  icon?: LucideIcon;
  tone?: Tone;
  leading?: ReactNode;
  /** Must not be a control if the row has `onPress`: screen readers skip nested controls. */
  trailing?: ReactNode;
  /** Further content under the subtitle. */
  children?: ReactNode;
  chevron?: boolean;
  /** For a text with no long word in any language: `trailing` stays beside it in less width. */
  hasShortWords?: boolean;
  onPress?: () => void;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  subtitleColor = 'textMuted',
  icon,
  tone,
  leading,
  trailing,
  children,
  onPress,
  chevron = onPress !== undefined && !trailing,
  hasShortWords = false,
  testID,
}: ListRowProps) {
  const { fontScale } = useWindowDimensions();
  const textWidthScale = useTextWidthScale();
  const isWidthLimited = useIsRowWidthLimited();
  const flexBasis =
    MINIMUM_TEXT_WIDTH_DP * (hasShortWords && !isWidthLimited ? fontScale : textWidthScale);
  const content = (
    <>
      {icon && !isWidthLimited && <IconTile icon={icon} tone={tone} />}
      <Row flex wrap gap="md">
        {leading}
        <View style={[styles.body, { flexBasis }]}>
          <View style={[styles.texts, { flexBasis }]}>
            <Text weight="semibold">{title}</Text>
            {typeof subtitle === 'string' ? (
              <Text variant="caption" color={subtitleColor}>
                {subtitle}
              </Text>
            ) : (
              subtitle
            )}
            {children ? <View style={styles.details}>{children}</View> : null}
          </View>
          {trailing ? <Row>{trailing}</Row> : null}
        </View>
      </Row>
      {chevron && <Icon icon={ChevronRight} />}
    </>
  );

  if (!onPress) {
    return (
      <View testID={testID} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable testID={testID} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: CONTROL_HEIGHT_DP,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  // No `flexShrink`: Yoga ignores the `flexBasis` of a row's only flexible child if it can shrink.
  body: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  details: { gap: SPACING.xs, marginTop: SPACING.xs },
});
