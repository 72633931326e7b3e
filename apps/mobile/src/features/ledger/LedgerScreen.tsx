import { useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListScreen, Text, type EmptyStateProps } from '../../ui';
import { useNoChitsState } from '../chits';
import { openDocument } from '../documents';
import { EntryRow } from './EntryRow';
import { EntrySheet } from './EntrySheet';
import { LedgerFilters } from './LedgerFilters';
import { LedgerTotals } from './LedgerTotals';
import { buildStatementPath, useLedger, type LedgerEntry, type LedgerFilter } from './queries';

export function LedgerScreen() {
  const { t } = useTranslation();
  const { membershipId } = useLocalSearchParams<{ membershipId?: string }>();
  const [filter, setFilter] = useState<LedgerFilter>({ membershipId });
  const [selectedEntry, setSelectedEntry] = useState<LedgerEntry | null>(null);
  const query = useLedger(filter);
  const isFiltered = filter.membershipId !== undefined || filter.type !== undefined;
  const isEmpty = query.data?.length === 0;
  const hasEntries = query.data !== undefined && !isEmpty;

  const noEntriesState: EmptyStateProps = {
    illustration: 'ledger',
    title: t('ledger.empty.title'),
    message: t('ledger.empty.message'),
    action: useNoChitsState().action,
  };
  const noMatchesState: EmptyStateProps = {
    illustration: 'search',
    title: t('ledger.noMatches'),
    action: { label: t('ledger.clearFilters'), onPress: () => setFilter({}) },
  };
  const header = (
    <>
      <LedgerTotals membershipId={filter.membershipId} />
      <LedgerFilters filter={filter} onChange={setFilter} />
      {(hasEntries || query.isLoading) && (
        <Text variant="caption" color="textMuted">
          {t('ledger.signs')}
        </Text>
      )}
    </>
  );

  return (
    <>
      <ListScreen
        title={t('ledger.title')}
        headerRight={hasEntries && <StatementButton filter={filter} />}
        header={(isFiltered || !isEmpty) && header}
        query={query}
        layout="joined"
        getItemKey={({ id }) => String(id)}
        renderItem={(entry) => <EntryRow entry={entry} onPress={() => setSelectedEntry(entry)} />}
        empty={isFiltered ? noMatchesState : noEntriesState}
      />
      {selectedEntry && <EntrySheet entry={selectedEntry} onClose={() => setSelectedEntry(null)} />}
    </>
  );
}

function StatementButton({ filter }: { filter: LedgerFilter }) {
  const { t } = useTranslation();

  return (
    <Button
      compact
      variant="text"
      icon={FileText}
      label={t('ledger.statement.action')}
      onPress={() =>
        openDocument({ path: buildStatementPath(filter), title: t('ledger.statement.title') })
      }
    />
  );
}
