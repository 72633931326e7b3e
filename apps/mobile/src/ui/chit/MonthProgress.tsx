import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeScope';

/** More cells than this would each be under 3 dp wide on a 320 dp screen. */
const MAXIMUM_CELLS_PER_ROW = 50;

interface MonthProgressProps {
  monthCount: number;
  /** From 1. Use 0 before the group starts. */
  currentMonth: number;
  /** Payments settle the oldest month first: paid months precede overdue, then pending ones. */
  paidCount: number;
  overdueCount?: number;
  pendingCount?: number;
}

export function MonthProgress({
  monthCount,
  currentMonth,
  paidCount,
  overdueCount = 0,
  pendingCount = 0,
}: MonthProgressProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const rowCount = Math.ceil(monthCount / MAXIMUM_CELLS_PER_ROW);
  const columnCount = Math.ceil(monthCount / rowCount);
  const rows = Array.from({ length: rowCount }, (_row, rowIndex) =>
    Array.from({ length: columnCount }, (_cell, index) => rowIndex * columnCount + index + 1),
  );

  function getCellColor(monthNumber: number): string {
    if (monthNumber > monthCount) return 'transparent';
    if (monthNumber <= paidCount) return colors.progress;
    if (monthNumber <= paidCount + overdueCount) return colors.danger;
    if (monthNumber <= paidCount + overdueCount + pendingCount) return colors.progressPending;
    return monthNumber === currentMonth ? colors.text : colors.border;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('ui.monthProgress', { currentMonth, monthCount })}
      style={styles.rows}
    >
      {rows.map((monthNumbers, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {monthNumbers.map((monthNumber) => (
            <View
              key={monthNumber}
              style={[
                styles.cell,
                monthNumber === currentMonth && styles.currentCell,
                { backgroundColor: getCellColor(monthNumber) },
              ]}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  cell: { flex: 1, height: 14, borderRadius: 3 },
  currentCell: { height: 22 },
});
