import { addMonths, getMonthRange, parseDate } from '@chit/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceChip, DateField, FieldCard, Row, Section } from '../../ui';
import { formatRangeInput, type RangeForm } from './use-range-form';

function listPeriods(today: string) {
  return [
    { name: 'today', fromDate: today, toDate: today },
    { name: 'thisMonth', ...getMonthRange(today) },
    { name: 'lastMonth', ...getMonthRange(addMonths(today, -1)) },
  ] as const;
}

export function RangeFields({
  form: { control, reset },
  today,
}: {
  form: RangeForm;
  today: string;
}) {
  const { t } = useTranslation();
  const [fromDate, toDate] = useWatch({ control, name: ['fromDate', 'toDate'] }).map((text) =>
    parseDate(text),
  );

  return (
    <Section title={t('records.exports.period')}>
      <Row wrap>
        {listPeriods(today).map((period) => (
          <ChoiceChip
            key={period.name}
            label={t(`records.exports.periods.${period.name}`)}
            selected={period.fromDate === fromDate && period.toDate === toDate}
            onPress={() => reset(formatRangeInput(period))}
          />
        ))}
      </Row>
      <FieldCard>
        <DateField control={control} name="fromDate" label={t('records.exports.fromDate')} />
        <DateField
          control={control}
          name="toDate"
          label={t('records.exports.toDate')}
          hint={t('records.exports.rangeLimit')}
        />
      </FieldCard>
    </Section>
  );
}
