import { formatRupees } from '@chit/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, IconButton, Row, Stack, Stat, StatRow, Text } from '../../../ui';
import type { Chit } from '../queries';
import { DiscountBars } from './DiscountBars';

/** The discount and dividend of each settled month, with the figures of the selected one. */
export function ResultChart({ chit }: { chit: Chit }) {
  const { t } = useTranslation();
  const [selectedMonthNumber, setSelectedMonthNumber] = useState<number | null>(null);
  const latestMonthNumber = chit.monthResults.length;
  const monthNumber = selectedMonthNumber ?? latestMonthNumber;
  const result = chit.monthResults.find((candidate) => candidate.monthNumber === monthNumber);
  const title = (
    <Text role="heading" weight="semibold">
      {t('chits.chart.title')}
    </Text>
  );

  if (result === undefined) {
    return (
      <Card gap="xs">
        {title}
        <Text color="textMuted">{t('chits.chart.empty')}</Text>
      </Card>
    );
  }
  return (
    <Card gap="sm">
      {title}
      <DiscountBars
        chit={chit}
        selectedMonthNumber={monthNumber}
        onSelect={setSelectedMonthNumber}
      />
      <Divider dashed />
      <Row gap="none">
        <Stack flex aria-live="polite">
          <Text weight="semibold">{t('payments.months.single', result)}</Text>
          <Text variant="caption" color="textMuted">
            {t('chits.chart.winner', result)}
          </Text>
        </Stack>
        <IconButton
          icon={ChevronLeft}
          label={t('chits.chart.previous')}
          disabled={monthNumber === 1}
          onPress={() => setSelectedMonthNumber(monthNumber - 1)}
        />
        <IconButton
          icon={ChevronRight}
          label={t('chits.chart.next')}
          disabled={monthNumber === latestMonthNumber}
          onPress={() => setSelectedMonthNumber(monthNumber + 1)}
        />
      </Row>
      <StatRow>
        <Stat label={t('ui.ledgerEntryType.Discount')} value={formatRupees(result.discountPaise)} />
        <Stat
          label={t('auctions.dividendEach')}
          value={formatRupees(result.dividendPaise)}
          color="earnings"
        />
      </StatRow>
    </Card>
  );
}
