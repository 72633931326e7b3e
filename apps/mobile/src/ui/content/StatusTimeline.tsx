import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../primitives/Icon';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeScope';

const MARKERS = {
  done: { fill: 'progress', border: 'progress', borderWidth: 0, icon: Check },
  current: { fill: 'surface', border: 'progressPending', borderWidth: 7, icon: null },
  upcoming: { fill: 'surface', border: 'controlBorder', borderWidth: 1.5, icon: null },
  failed: { fill: 'danger', border: 'danger', borderWidth: 0, icon: X },
} as const;

export interface TimelineStep {
  title: string;
  subtitle?: string;
  state: keyof typeof MARKERS;
}

export function StatusTimeline({ steps }: { steps: readonly TimelineStep[] }) {
  return (
    <View role="list">
      {steps.map(({ title, subtitle, state }, index) => {
        const hasNextStep = index < steps.length - 1;
        return (
          <Row key={index} accessible role="listitem" align="stretch" gap="md">
            <View style={styles.markerColumn}>
              <StepMarker state={state} />
              {hasNextStep && (
                <Stack
                  flex
                  background={state === 'done' ? 'progress' : 'border'}
                  style={styles.connector}
                />
              )}
            </View>
            <Stack flex style={hasNextStep && styles.spaced}>
              <Text weight="semibold" color={state === 'upcoming' ? 'textMuted' : 'text'}>
                {title}
              </Text>
              {subtitle !== undefined && (
                <Text variant="caption" color={state === 'failed' ? 'danger' : 'textMuted'}>
                  {subtitle}
                </Text>
              )}
            </Stack>
          </Row>
        );
      })}
    </View>
  );
}

function StepMarker({ state }: Pick<TimelineStep, 'state'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fill, border, borderWidth, icon } = MARKERS[state];

  return (
    <View
      role="img"
      aria-label={t(`ui.stepState.${state}`)}
      style={[
        styles.marker,
        { backgroundColor: colors[fill], borderColor: colors[border], borderWidth },
      ]}
    >
      {icon && <Icon icon={icon} size="sm" color="surface" />}
    </View>
  );
}

const styles = StyleSheet.create({
  markerColumn: { alignItems: 'center' },
  marker: {
    width: 23,
    height: 23,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  connector: { width: 2 },
  spaced: { marginBottom: SPACING.md },
});
