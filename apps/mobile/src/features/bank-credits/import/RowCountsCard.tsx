import { useTranslation } from 'react-i18next';

import { Card, DetailRow } from '../../../ui';
import type { StatementImport } from '../queries';
import { getRowCounts, ROW_CATEGORIES } from './row-counts';

export function RowCountsCard({ statement }: { statement: StatementImport }) {
  const { t } = useTranslation();
  const rowCounts = getRowCounts(statement);

  return (
    <Card gap="sm">
      {ROW_CATEGORIES.map((category) => (
        <DetailRow
          key={category}
          label={t(`bankCredits.outcome.${category}`)}
          value={rowCounts[category]}
        />
      ))}
    </Card>
  );
}
