import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryBoundary, StaleDataNotice } from '../../../ui';
import { useStatementImport } from '../queries';
import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';
import { ImportResult } from './ImportResult';

export function StatementImportScreen() {
  const { t } = useTranslation();
  const { importId } = useLocalSearchParams<{ importId: string }>();
  const query = useStatementImport(importId);

  return (
    <QueryBoundary
      query={query}
      title={t('bankCredits.upload.title')}
      skeleton={['summary', 'tabs', 'card']}
    >
      {(statement) => {
        switch (statement.state) {
          case 'Previewed':
            return <ImportPreview statement={statement} />;
          case 'Running':
            return (
              <ImportProgress statement={statement} notice={<StaleDataNotice query={query} />} />
            );
          case 'Completed':
            return <ImportResult statement={statement} />;
        }
      }}
    </QueryBoundary>
  );
}
