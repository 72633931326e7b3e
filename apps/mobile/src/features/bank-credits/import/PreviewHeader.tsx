import { STATEMENT_ROW_OUTCOMES } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import {
  AmountHeading,
  Divider,
  FilterTabs,
  Notice,
  Stat,
  StatRow,
  SummaryCard,
  Text,
} from '../../../ui';
import type { RowCategory, StatementImport } from '../queries';
import { getRowCounts, ROW_CATEGORIES } from './row-counts';

interface PreviewHeaderProps {
  statement: StatementImport;
  category: RowCategory;
  onCategoryChange: (category: RowCategory) => void;
}

export function PreviewHeader({ statement, category, onCategoryChange }: PreviewHeaderProps) {
  const { t } = useTranslation();
  const rowCounts = getRowCounts(statement);
  const tabs = ROW_CATEGORIES.filter((value) => rowCounts[value] > 0).map((value) => ({
    value,
    label: t(`bankCredits.outcome.${value}`),
  }));

  return (
    <>
      <SummaryCard>
        <AmountHeading
          label={t('bankCredits.preview.amount')}
          amountPaise={statement.matchedPaise}
        />
        <Divider dashed />
        <StatRow>
          {STATEMENT_ROW_OUTCOMES.map((outcome) => (
            <Stat
              key={outcome}
              label={t(`bankCredits.outcome.${outcome}`)}
              value={rowCounts[outcome]}
            />
          ))}
        </StatRow>
      </SummaryCard>
      {statement.unreadableCount > 0 && (
        <Notice
          tone="warning"
          message={t('bankCredits.preview.unreadable', { count: statement.unreadableCount })}
          onPress={() => onCategoryChange('Unreadable')}
        />
      )}
      {tabs.length > 1 ? (
        <FilterTabs options={tabs} value={category} onChange={onCategoryChange} />
      ) : (
        <Text role="heading" variant="heading">
          {t(`bankCredits.outcome.${category}`)}
        </Text>
      )}
      <Text variant="caption" color="textMuted">
        {t(`bankCredits.preview.hints.${category}`)}
      </Text>
    </>
  );
}
