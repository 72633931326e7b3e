import type { AuditTopic } from '@chit/locales';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterRow, ListScreen, SearchField, useSearch } from '../../ui';
import { GroupFilter, type GroupChoice } from '../groups/GroupFilter';
import { AuditEntryRow } from './AuditEntryRow';
import { DateFilter, OperatorFilter, TopicFilter } from './AuditFilters';
import { useAuditEntries } from './queries';

export function AuditLogScreen() {
  const { t } = useTranslation();
  const [topic, setTopic] = useState<AuditTopic>();
  const [operatorId, setOperatorId] = useState<string>();
  const [group, setGroup] = useState<GroupChoice>();
  const [date, setDate] = useState<string>();
  // Creating the first operator is audited, so only a filter can empty the list.
  const { search, fieldProps, empty } = useSearch({
    illustration: 'search',
    title: t('ui.noResults.title'),
    message: t('records.audit.empty'),
  });
  const entries = useAuditEntries({ search, topic, operatorId, groupId: group?.id, date });

  return (
    <ListScreen
      title={t('records.audit.title')}
      subtitle={t('records.audit.hint')}
      query={entries}
      layout="joined"
      header={
        <>
          <SearchField label={t('subscribers.searchPeople')} {...fieldProps} />
          <FilterRow>
            <TopicFilter value={topic} onChange={setTopic} />
            <OperatorFilter value={operatorId} onChange={setOperatorId} />
            <GroupFilter compact group={group} onChange={setGroup} />
            <DateFilter value={date} onChange={setDate} />
          </FilterRow>
        </>
      }
      empty={empty}
      getItemKey={({ id }) => String(id)}
      renderItem={(entry) => <AuditEntryRow entry={entry} />}
    />
  );
}
