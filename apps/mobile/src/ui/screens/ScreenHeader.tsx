import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../controls/IconButton';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { SPACING, TOUCH_TARGET_DP } from '../theme/metrics';
import { useTextWidthScale } from '../theme/use-text-width-scale';
import { useTitleVariant } from '../theme/use-title-variant';
import { navigateBack } from './navigate-back';

/** With less width than this for the title, `headerRight` wraps to the next line. */
const MINIMUM_TITLE_WIDTH_DP = 112;

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** The header of a tab's root: a larger title under its subtitle, and no back button. */
  large?: boolean;
  /** Replaces the default navigation. `null` hides the back button. */
  onBack?: (() => void) | null;
  headerRight?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  large = false,
  onBack = large ? null : navigateBack,
  headerRight,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const textWidthScale = useTextWidthScale();
  const largeVariant = useTitleVariant();

  return (
    <View style={styles.header}>
      {onBack && (
        <View style={styles.back}>
          <IconButton icon={ArrowLeft} label={t('ui.actions.back')} onPress={onBack} />
        </View>
      )}
      <Row flex wrap gap="xs">
        <View
          style={[
            styles.titles,
            large && styles.largeTitles,
            { flexBasis: MINIMUM_TITLE_WIDTH_DP * textWidthScale },
          ]}
        >
          {title !== undefined && (
            <Text role="heading" variant={large ? largeVariant : 'heading'}>
              {title}
            </Text>
          )}
          {subtitle !== undefined && (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          )}
        </View>
        {headerRight ? (
          <Row gap="none" justify="between" style={styles.right}>
            {headerRight}
          </Row>
        ) : null}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  back: { marginLeft: -SPACING.md },
  // `right` gains almost no width beside the title, and the whole line once it has wrapped.
  right: { flexGrow: 1 },
  titles: { flexGrow: 1000, flexShrink: 1, justifyContent: 'center', minHeight: TOUCH_TARGET_DP },
  largeTitles: { flexDirection: 'column-reverse' },
});
