import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Compass from 'lucide-react-native/icons/compass';
import Gavel from 'lucide-react-native/icons/gavel';
import House from 'lucide-react-native/icons/house';
import Menu from 'lucide-react-native/icons/menu';
import Tickets from 'lucide-react-native/icons/tickets';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../primitives/Icon';
import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { SPACING, TOUCH_TARGET_DP } from '../theme/metrics';
import { useTheme } from '../theme/ThemeScope';

const TABS = [
  { routeName: 'index', labelKey: 'ui.tabs.home', icon: House },
  { routeName: 'chits', labelKey: 'ui.tabs.chits', icon: Tickets },
  { routeName: 'explore', labelKey: 'ui.tabs.explore', icon: Compass },
  { routeName: 'auctions', labelKey: 'ui.tabs.auctions', icon: Gavel },
  { routeName: 'more', labelKey: 'ui.tabs.more', icon: Menu },
] as const;

/** The largest font scale at which five Tamil or Malayalam labels fit in 320 dp. */
const MAXIMUM_LABEL_SCALE = 1.3;

export function TabBar({ state, emitter, navigateToTab, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const selectedRoute = state.routes[state.index];

  function selectTab(routeKey: string) {
    const event = emitter.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (routeKey !== selectedRoute?.key && !event.defaultPrevented) navigateToTab(routeKey);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {TABS.map(({ routeName, labelKey, icon }) => {
        const route = state.routes.find(({ name }) => name === routeName);
        if (!route) return null;

        const isSelected = route === selectedRoute;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => selectTab(route.key)}
            style={styles.tab}
          >
            <Stack
              align="center"
              justify="center"
              radius="pill"
              background={isSelected ? 'primarySubtle' : 'surface'}
              style={styles.indicator}
            >
              <Icon icon={icon} size="lg" color={color} />
            </Stack>
            <Text
              variant="tab"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              align="center"
              maxFontSizeMultiplier={MAXIMUM_LABEL_SCALE}
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  // A tab's width starts from its label's, so a long label takes space from its shorter siblings.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    minWidth: TOUCH_TARGET_DP,
    paddingVertical: SPACING.sm,
  },
  indicator: { width: 52, height: 32 },
});
