import { router } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Chip,
  EmptyState,
  ErrorNotice,
  ListRow,
  ProgressBar,
  RowGroup,
  Screen,
  Section,
  Skeleton,
  Text,
} from '../../../ui';
import { useStatementImports, type StatementImport } from '../queries';
import { useStatementUpload } from './use-statement-upload';

export function StatementPickerScreen() {
  const { t } = useTranslation();
  const imports = useStatementImports();
  const statements = imports.data ?? [];
  const historyTitle = t('bankCredits.upload.history');
  const upload = useStatementUpload();
  const status = upload.isReading
    ? t('bankCredits.upload.reading')
    : t('documents.upload.progress', { percent: Math.round(upload.progress * 100) });

  const footer = (
    <>
      <ErrorNotice error={upload.error} />
      {upload.pendingFile && (
        <RowGroup>
          <ListRow icon={FileUp} tone="info" title={upload.pendingFile.name} subtitle={status}>
            <ProgressBar fraction={upload.progress} accessibilityLabel={status} />
          </ListRow>
        </RowGroup>
      )}
      <Button
        icon={FileUp}
        label={t('bankCredits.upload.choose')}
        busy={upload.pendingFile !== undefined}
        requiresConnection
        onPress={upload.pickStatement}
      />
    </>
  );

  return (
    <Screen title={t('bankCredits.upload.title')} onRefresh={imports.refetch} footer={footer}>
      <EmptyState
        illustration="ledger"
        title={t('bankCredits.upload.heading')}
        message={t('bankCredits.upload.message')}
      >
        <Text variant="caption" color="textMuted" align="center">
          {t('bankCredits.upload.limits')}
        </Text>
      </EmptyState>
      <ErrorNotice title={historyTitle} error={imports.error} onRetry={imports.refetch} />
      {imports.isLoading && <Skeleton shapes={['heading', 'row']} />}
      {statements.length > 0 && (
        <Section title={historyTitle}>
          <RowGroup>
            {statements.map((statement) => (
              <ImportRow key={statement.id} statement={statement} />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}

function ImportRow({ statement }: { statement: StatementImport }) {
  const { t } = useTranslation();
  const date = t('bankCredits.date', { date: statement.createdAt });

  return (
    <ListRow
      icon={FileSpreadsheet}
      title={statement.fileName}
      subtitle={`${date} · ${t('bankCredits.result.confirmed', { count: statement.matchedCount })}`}
      onPress={() => router.push(`/operator/statement-import/${statement.id}`)}
    >
      {statement.state === 'Running' && (
        <Chip tone="info" label={t('bankCredits.upload.running')} />
      )}
    </ListRow>
  );
}
