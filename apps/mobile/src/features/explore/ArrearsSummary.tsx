import { formatRupees, sumPaise } from '@chit/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Amount, Button, DetailRow, Divider, Row, Sheet, Stack } from '../../ui';
import type { Vacancy } from './queries';

export function ArrearsSummary({ arrears }: Pick<Vacancy, 'arrears'>) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const grossPaise = sumPaise(arrears.map((instalment) => instalment.grossPaise));
  const dividendPaise = sumPaise(arrears.map((instalment) => instalment.dividendPaise));
  const totalRow = (
    <DetailRow
      total
      label={t('explore.arrears.total')}
      value={formatRupees(grossPaise - dividendPaise)}
    />
  );

  return (
    <Stack gap="xs">
      <DetailRow
        label={t('explore.arrears.instalments', { count: arrears.length })}
        value={formatRupees(grossPaise)}
      />
      {dividendPaise > 0 && (
        <DetailRow
          label={t('explore.arrears.dividends')}
          value={<Amount color="earnings" amountPaise={-dividendPaise} />}
        />
      )}
      {totalRow}
      <Row>
        <Button
          variant="text"
          compact
          icon={CalendarDays}
          label={t('explore.arrears.byMonth')}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      <Sheet
        visible={isSheetOpen}
        title={t('explore.arrears.byMonth')}
        footer={
          <>
            <Divider dashed />
            {totalRow}
            <Button
              variant="secondary"
              label={t('ui.actions.close')}
              onPress={() => setIsSheetOpen(false)}
            />
          </>
        }
        onClose={() => setIsSheetOpen(false)}
      >
        {arrears.map((instalment) => (
          <DetailRow
            key={instalment.monthNumber}
            label={t('payments.months.single', instalment)}
            hint={
              instalment.dividendPaise > 0
                ? t('payments.breakdown.afterDividend', instalment)
                : undefined
            }
            value={formatRupees(instalment.netPaise)}
          />
        ))}
      </Sheet>
    </Stack>
  );
}
