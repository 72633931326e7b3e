import { useTranslation } from 'react-i18next';

import { ErrorNotice, Notice, SearchField, Select, useSearch, type Option } from '../../ui';
import { useGroups } from './queries';

export interface GroupChoice {
  id: string;
  code: string;
}

interface GroupFilterProps {
  /** Undefined selects every group. */
  group: GroupChoice | undefined;
  /** Limits the options to one branch. */
  branchId?: string;
  compact?: boolean;
  onChange: (group: GroupChoice | undefined) => void;
}

/** Offers the first page of groups, with a search field for the rest. */
export function GroupFilter({ group, branchId, compact, onChange }: GroupFilterProps) {
  const { t } = useTranslation();
  const { search, fieldProps, empty } = useSearch();
  const query = useGroups({ branchId, search });
  const otherGroups = query.data?.filter(({ id }) => id !== group?.id) ?? [];

  const options: Option<GroupChoice | undefined>[] = [
    { value: undefined, label: t('records.allGroups') },
    ...(group ? [{ value: group, label: group.code }] : []),
    ...otherGroups.map((other) => ({
      value: other,
      label: other.code,
      description: `${other.planName} · ${other.branchName}`,
    })),
  ];
  return (
    <Select
      compact={compact}
      label={t('records.columns.group')}
      options={options}
      value={group}
      onChange={onChange}
    >
      <SearchField label={t('groups.search')} {...fieldProps} />
      {search !== undefined && query.data?.length === 0 && <Notice message={empty.title} />}
      <ErrorNotice error={query.error} onRetry={query.refetch} />
    </Select>
  );
}
