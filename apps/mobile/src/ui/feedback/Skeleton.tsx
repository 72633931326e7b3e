import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { DimensionValue } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card } from '../content/Card';
import { RowGroup } from '../content/RowGroup';
import { Row, Stack } from '../primitives/Stack';
import { CONTROL_HEIGHT_DP, SPACING, type Radius } from '../theme/metrics';

const PULSE_DURATION_MS = 900;
const PULSE_OPACITY = 0.55;
const LINE_WIDTHS = ['62%', '48%', '70%', '54%'] as const;
const SHAPES = {
  summary: SummaryShape,
  card: CardShape,
  ticket: TicketShape,
  row: RowShape,
  rows: RowsShape,
  details: DetailsShape,
  tabs: TabsShape,
  heading: HeadingShape,
  field: FieldShape,
  notice: NoticeShape,
  status: StatusShape,
  timeline: TimelineShape,
  page: PageShape,
  options: OptionsShape,
  fieldCard: FieldCardShape,
};

export type SkeletonShape = keyof typeof SHAPES;

/** The loading state: list `shapes` in the order of the content that will replace them. */
export function Skeleton({ shapes }: { shapes: readonly SkeletonShape[] }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <Animated.View
      accessible
      aria-busy
      role="progressbar"
      aria-label={t('ui.loading')}
      style={[{ gap: SPACING.md }, pulseStyle]}
    >
      {shapes.map((shape, index) => {
        const Shape = SHAPES[shape];
        return <Shape key={index} />;
      })}
    </Animated.View>
  );
}

function Block({
  width = '100%',
  height = 14,
  radius = 'sm',
}: {
  width?: DimensionValue;
  height?: number;
  radius?: Radius;
}) {
  return <Stack background="border" radius={radius} style={{ width, height }} />;
}

function SummaryShape() {
  return <Block height={168} radius="xl" />;
}

function HeadingShape() {
  return <Block width="40%" height={24} />;
}

function CardShape() {
  return (
    <Card gap="lg">
      <Block width="30%" />
      <Block width="55%" height={30} />
      <Row gap="xl">
        <Block height={38} />
        <Block height={38} />
        <Block height={38} />
      </Row>
      <Block width="65%" />
    </Card>
  );
}

function TicketShape() {
  return (
    <Card>
      <Row gap="md">
        <Block width={48} height={34} />
        <Stack flex gap="sm">
          <Block width="70%" height={16} />
          <Block width="54%" height={12} />
        </Stack>
        <Block width="20%" height={18} />
      </Row>
      <Block width="40%" height={26} radius="pill" />
      <Block width="62%" />
    </Card>
  );
}

function RowShape() {
  return <RowsShape rowCount={1} />;
}

function RowsShape({ rowCount = LINE_WIDTHS.length }: { rowCount?: number }) {
  return (
    <RowGroup>
      {LINE_WIDTHS.slice(0, rowCount).map((width) => (
        <Row key={width} gap="md" paddingX="lg" paddingY="md">
          <Block width={44} height={44} radius="md" />
          <Stack flex gap="sm">
            <Block width={width} />
            <Block width="36%" height={12} />
          </Stack>
        </Row>
      ))}
    </RowGroup>
  );
}

function DetailsShape() {
  return (
    <Card gap="lg">
      {LINE_WIDTHS.map((width) => (
        <Row key={width} justify="between" gap="xxl">
          <Block width={width} height={16} />
          <Block width="22%" height={16} />
        </Row>
      ))}
    </Card>
  );
}

function TabsShape() {
  return (
    <Row>
      <Block height={44} radius="pill" />
      <Block height={44} radius="pill" />
      <Block height={44} radius="pill" />
    </Row>
  );
}

function FieldCardShape() {
  return (
    <Card gap="lg">
      <FieldShape />
      <FieldShape />
      <FieldShape />
    </Card>
  );
}

function FieldShape() {
  return (
    <Stack gap="sm">
      <Block width="32%" height={18} />
      <Block height={CONTROL_HEIGHT_DP} radius="md" />
    </Stack>
  );
}

function NoticeShape() {
  return <Block height={64} radius="md" />;
}

function StatusShape() {
  return (
    <Stack align="center" gap="md" padding="sm">
      <Block width={64} height={64} radius="pill" />
      <Block width="44%" height={36} />
      <Block width="62%" height={24} radius="pill" />
    </Stack>
  );
}

function TimelineShape() {
  return (
    <Card gap="lg">
      {LINE_WIDTHS.slice(1).map((width) => (
        <Row key={width} align="start" gap="md">
          <Block width={24} height={24} radius="pill" />
          <Stack flex gap="sm">
            <Block width={width} height={16} />
            <Block width="36%" height={12} />
          </Stack>
        </Row>
      ))}
    </Card>
  );
}

function PageShape() {
  return (
    <Card gap="xl">
      {LINE_WIDTHS.map((width) => (
        <Stack key={width} gap="md">
          <Block width="36%" height={18} />
          <Block />
          <Block />
          <Block width={width} />
        </Stack>
      ))}
    </Card>
  );
}

function OptionsShape() {
  return (
    <Stack gap="sm">
      <HeadingShape />
      <NoticeShape />
      <NoticeShape />
    </Stack>
  );
}
