import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FilterTabs, ListScreen, SearchField, useSearch } from '../../ui';
import { useGroup } from './queries';
import { filterRoster, ROSTER_FILTERS, searchRoster } from './roster-filters';
import { RosterRow } from './RosterRow';

export function RosterScreen() {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams<{ groupId: string; filter?: string }>();
  const { fieldProps, empty } = useSearch();
  const query = useGroup(parameters.groupId);
  const group = query.data;

  // Until the last month is settled, every ticket has a balance.
  const isFullySettled = group !== undefined && group.settledMonthCount === group.memberCount;
  const filters = ROSTER_FILTERS.filter((value) => value !== 'uncleared' || isFullySettled);
  const filter = filters.find((value) => value === parameters.filter) ?? 'all';
  const entries = group && searchRoster(filterRoster(group.roster, filter), fieldProps.value);

  return (
    <ListScreen
      title={t('groups.roster.title')}
      subtitle={group && `${group.code} · ${group.planName}`}
      layout="joined"
      query={{ ...query, data: entries }}
      getItemKey={({ id }) => id}
      renderItem={(entry) => (
        <RosterRow entry={entry} hasTermEnded={isFullySettled || group?.status === 'Cancelled'} />
      )}
      header={
        <>
          <SearchField label={t('subscribers.search')} {...fieldProps} />
          <FilterTabs
            options={filters.map((value) => ({
              value,
              label: t(`groups.roster.filters.${value}`),
            }))}
            value={filter}
            onChange={(value) => router.setParams({ filter: value })}
          />
        </>
      }
      empty={empty}
    />
  );
}
