import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, ListScreen, Notice } from '../../../ui';
import { useStatementImport, useUnreadableRows } from '../queries';
import { UnreadableRowProblem } from './UnreadableRowProblem';

export function UnreadableRowsScreen() {
  const { t } = useTranslation();
  const { importId } = useLocalSearchParams<{ importId: string }>();
  const statement = useStatementImport(importId).data;
  const query = useUnreadableRows(importId);

  return (
    <ListScreen
      title={t('bankCredits.outcome.Unreadable')}
      subtitle={statement?.fileName}
      query={query}
      layout="joined"
      header={
        statement && (
          <Notice
            tone="warning"
            title={t('groupImports.problems.title', { count: statement.unreadableCount })}
            message={t('bankCredits.preview.hints.Unreadable')}
          />
        )
      }
      getItemKey={(row) => String(row.rowNumber)}
      renderItem={(row) => <UnreadableRowProblem row={row} />}
      empty={{ illustration: 'inbox', title: t('bankCredits.preview.empty') }}
      footer={
        <Button
          label={t('bankCredits.upload.chooseAnother')}
          onPress={() => router.dismissTo('/operator/statement-import')}
        />
      }
    />
  );
}
