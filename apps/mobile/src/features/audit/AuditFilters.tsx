import { addDays, formatPhoneNumber, parseDate } from '@chit/domain';
import { AUDIT_TOPICS, formatDate, type AuditTopic } from '@chit/locales';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../api';
import { useAppLanguage } from '../../session';
import { DateField, Select } from '../../ui';
import { useOperators } from '../operators/queries';

/** Undefined selects every entry. */
interface FilterProps<Value> {
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function TopicFilter(props: FilterProps<AuditTopic>) {
  const { t } = useTranslation();
  const options = [
    { value: undefined, label: t('records.audit.allTopics') },
    ...AUDIT_TOPICS.map((value) => ({ value, label: t(`records.audit.topics.${value}`) })),
  ];
  return <Select compact label={t('records.audit.topic')} options={options} {...props} />;
}

export function OperatorFilter(props: FilterProps<string>) {
  const { t } = useTranslation();
  const operators = useOperators().data?.items ?? [];
  const options = [
    { value: undefined, label: t('records.audit.allOperators') },
    ...operators.map(({ id, name, phone }) => ({
      value: id,
      label: name ?? formatPhoneNumber(phone),
    })),
  ];
  return <Select compact label={t('ui.role.operator')} options={options} {...props} />;
}

/** Offers today, yesterday, and any date that is typed. */
export function DateFilter(props: FilterProps<string>) {
  const { t } = useTranslation();
  const { language } = useAppLanguage();
  const today = useToday();
  const { control } = useForm({ defaultValues: { date: '' } });
  const typedDate = parseDate(useWatch({ control, name: 'date' }));
  const dates = new Set([typedDate ?? today, props.value ?? today, today, addDays(today, -1)]);
  const options = [
    ...[...dates].map((value) => ({ value, label: formatDate(value, language, 'date') })),
    { value: undefined, label: t('records.audit.allDates') },
  ];

  return (
    <Select compact label={t('records.columns.date')} options={options} {...props}>
      <DateField control={control} name="date" label={t('records.audit.otherDate')} />
    </Select>
  );
}
