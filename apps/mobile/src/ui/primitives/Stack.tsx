import { View, type ViewProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { RADII, SPACING, type Radius, type Spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeScope';

const ALIGNMENTS = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  stretch: 'stretch',
  baseline: 'baseline',
} as const;
const JUSTIFICATIONS = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  between: 'space-between',
} as const;

interface StackProps extends ViewProps {
  direction?: 'column' | 'row';
  gap?: Spacing;
  align?: keyof typeof ALIGNMENTS;
  justify?: keyof typeof JUSTIFICATIONS;
  /** Takes the space that its siblings leave. */
  flex?: boolean;
  wrap?: boolean;
  padding?: Spacing;
  paddingX?: Spacing;
  paddingY?: Spacing;
  background?: ColorName;
  radius?: Radius;
}

export function Stack({
  direction = 'column',
  gap = 'none',
  align = 'stretch',
  justify = 'start',
  flex = false,
  wrap = false,
  padding = 'none',
  paddingX = padding,
  paddingY = padding,
  background,
  radius,
  style,
  ...viewProps
}: StackProps) {
  const { colors } = useTheme();

  return (
    <View
      {...viewProps}
      style={[
        {
          flexDirection: direction,
          flexWrap: wrap ? 'wrap' : 'nowrap',
          alignItems: ALIGNMENTS[align],
          justifyContent: JUSTIFICATIONS[justify],
          gap: SPACING[gap],
          paddingHorizontal: SPACING[paddingX],
          paddingVertical: SPACING[paddingY],
          backgroundColor: background && colors[background],
          borderRadius: radius && RADII[radius],
        },
        flex ? { flex: 1 } : { flexShrink: 1 },
        style,
      ]}
    />
  );
}

export function Row(props: Omit<StackProps, 'direction'>) {
  return <Stack direction="row" align="center" gap="sm" {...props} />;
}
