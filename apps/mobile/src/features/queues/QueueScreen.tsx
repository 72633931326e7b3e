import MapPin from 'lucide-react-native/icons/map-pin';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListScreen, SearchField, Text } from '../../ui';
import { useBranchControls } from './use-branch-controls';
import type { useQueueFilter } from './use-queue-filter';

type ListProps<Item> = Omit<ComponentProps<typeof ListScreen<Item>>, 'subtitle' | 'headerRight'>;
type FilterProps = ReturnType<typeof useQueueFilter>['filterProps'];

interface QueueScreenProps<Item> extends ListProps<Item>, FilterProps {
  searchLabel: string;
  /** Shown above the search field; `header` is shown under it. */
  summary?: ReactNode;
  /** Says what the list holds, or how it is ordered. Hidden in the empty and error states. */
  description?: string;
}

/** An operator's list, filtered by branch and by a search. */
export function QueueScreen<Item>({
  branchId,
  onBranchChange,
  searchLabel,
  searchFieldProps,
  summary,
  header,
  description,
  ...listProps
}: QueueScreenProps<Item>) {
  const { t } = useTranslation();
  const { branchName, branchButton, branchField } = useBranchControls(branchId, onBranchChange);
  const { data, error } = listProps.query;
  const isEmptyOrFailed = data ? data.length === 0 : Boolean(error);
  const excludesOtherBranches = branchId !== undefined && Boolean(branchButton ?? branchField);
  const allBranchesAction = {
    label: t('groups.allBranches'),
    icon: MapPin,
    onPress: () => onBranchChange(undefined),
  };

  return (
    <ListScreen
      {...listProps}
      empty={{
        ...listProps.empty,
        ...(excludesOtherBranches && { secondaryAction: allBranchesAction }),
      }}
      subtitle={branchName}
      headerRight={branchButton}
      header={
        <>
          {branchField}
          {summary}
          <SearchField label={searchLabel} {...searchFieldProps} />
          {header}
          {description !== undefined && !isEmptyOrFailed && (
            <Text variant="caption" color="textMuted">
              {description}
            </Text>
          )}
        </>
      }
    />
  );
}
