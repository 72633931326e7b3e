import { formatRupees } from '@chit/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardFooter, DetailRow, Row, Text } from '../../../ui';
import { ChitProgress } from '../ChitProgress';
import { ChitTotals } from '../ChitTotals';
import { describeTerm } from '../describe-chit';
import type { Chit } from '../queries';
import { InstalmentSheet } from './InstalmentSheet';

export function ProgressCard({ chit }: { chit: Chit }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { phase, currentMonthNumber, memberCount, excessPaise } = chit;

  return (
    <>
      <Card gap="sm" onPress={() => setIsSheetOpen(true)}>
        <Row justify="between" wrap>
          <Text weight="semibold">
            {phase === 'Running'
              ? t('chits.instalmentOf', { monthNumber: currentMonthNumber, memberCount })
              : t('chits.paidOf', chit)}
          </Text>
          <Text variant="caption" color="textMuted">
            {describeTerm(t, chit)}
          </Text>
        </Row>
        <ChitProgress chit={chit} />
        <ChitTotals chit={chit} />
        {excessPaise > 0 && chit.endedAt === null && (
          <DetailRow label={t('payments.months.none')} value={formatRupees(excessPaise)} />
        )}
        <CardFooter text={t('chits.allInstalments')} />
      </Card>
      <InstalmentSheet
        visible={isSheetOpen}
        instalments={chit.instalments}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
