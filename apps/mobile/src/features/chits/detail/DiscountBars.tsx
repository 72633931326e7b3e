import { formatRupees } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import { Divider, Row, Stack, Text, Touchable, type ColorName } from '../../../ui';
import type { Chit } from '../queries';

const CHART_HEIGHT_DP = 120;
const MAXIMUM_BAR_WIDTH_DP = 32;
const BAR_RADIUS_DP = 3;
const LEGEND_MARK_SIZE_DP = 12;

interface DiscountBarsProps {
  chit: Chit;
  selectedMonthNumber: number;
  onSelect: (monthNumber: number) => void;
}

/** One bar a month: its discount, split into the commission and the dividends of all tickets. */
export function DiscountBars({ chit, selectedMonthNumber, onSelect }: DiscountBarsProps) {
  const { t } = useTranslation();
  const results = [...chit.monthResults].reverse();
  const maximumPaise = Math.max(...results.map(({ discountPaise }) => discountPaise));
  const dpPerPaisa = maximumPaise === 0 ? 0 : CHART_HEIGHT_DP / maximumPaise;

  return (
    // Screen readers step through the months with the buttons under the chart.
    <Stack gap="xs" aria-hidden>
      <Caption text={formatRupees(maximumPaise)} />
      <Stack>
        <Divider dashed />
        <Row gap="none" align="stretch" style={{ height: CHART_HEIGHT_DP }}>
          {results.map(({ monthNumber, discountPaise, dividendPaise }) => (
            <Bar
              key={monthNumber}
              heightDp={discountPaise * dpPerPaisa}
              dividendHeightDp={dividendPaise * chit.memberCount * dpPerPaisa}
              isSelected={monthNumber === selectedMonthNumber}
              onPress={() => onSelect(monthNumber)}
            />
          ))}
        </Row>
        <Divider />
      </Stack>
      {results.length > 1 && (
        <Row justify="between">
          <Caption text={t('payments.months.single', { monthNumber: 1 })} />
          <Caption text={t('payments.months.single', { monthNumber: results.length })} />
        </Row>
      )}
      <Row wrap gap="md">
        <LegendItem color="accent" label={t('chits.chart.shared')} />
        <LegendItem color="progress" label={t('plans.terms.commission')} />
      </Row>
    </Stack>
  );
}

interface BarProps {
  heightDp: number;
  dividendHeightDp: number;
  isSelected: boolean;
  onPress: () => void;
}

function Bar({ heightDp, dividendHeightDp, isSelected, onPress }: BarProps) {
  return (
    <Touchable
      onPress={onPress}
      style={{ flex: 1, alignItems: 'center', justifyContent: 'flex-end' }}
    >
      <Stack
        style={{
          width: '70%',
          maxWidth: MAXIMUM_BAR_WIDTH_DP,
          height: heightDp,
          borderTopLeftRadius: BAR_RADIUS_DP,
          borderTopRightRadius: BAR_RADIUS_DP,
          overflow: 'hidden',
          opacity: isSelected ? 1 : 0.55,
        }}
      >
        <Stack background="accent" style={{ height: dividendHeightDp }} />
        <Stack flex background="progress" />
      </Stack>
    </Touchable>
  );
}

function LegendItem({ color, label }: { color: ColorName; label: string }) {
  return (
    <Row gap="xs">
      <Stack
        background={color}
        radius="pill"
        style={{ minWidth: LEGEND_MARK_SIZE_DP, height: LEGEND_MARK_SIZE_DP }}
      />
      <Caption text={label} />
    </Row>
  );
}

function Caption({ text }: { text: string }) {
  return (
    <Text variant="caption" color="textMuted">
      {text}
    </Text>
  );
}
