import type { GroupRequirementType } from '@chit/domain';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '../../ui';
import type { Group } from './queries';
import { filterRoster } from './roster-filters';

interface UnmetRow {
  subtitle: string;
  onPress: () => void;
}

interface RequirementListProps {
  group: Group;
  onUpload: (type: 'PSO' | 'CC') => void;
}

/** The checklist of the group's next transition. An unmet row leads to where it can be met. */
export function RequirementList({ group, onUpload }: RequirementListProps) {
  const { t } = useTranslation();
  const { roster, requirements } = group;
  const openPage = (page: string) => router.push(`/operator/groups/${group.id}/${page}`);

  // `MonthsSettled` has no unmet row: the closing checklist is shown only after it is met.
  const unmetRows: Partial<Record<GroupRequirementType, UnmetRow>> = {
    RegistrationNumber: {
      subtitle: t('groups.checklist.notEntered'),
      onPress: () => openPage('edit'),
    },
    PSO: { subtitle: t('groups.checklist.notUploaded'), onPress: () => onUpload('PSO') },
    StartDate: { subtitle: t('errors.GROUP_START_DATE_PASSED'), onPress: () => openPage('edit') },
    TicketsTaken: {
      subtitle: t('groups.vacantCount', { vacantCount: filterRoster(roster, 'vacant').length }),
      onPress: () => openPage('roster?filter=vacant'),
    },
    CC: { subtitle: t('groups.checklist.notUploaded'), onPress: () => onUpload('CC') },
    AccountsCleared: {
      subtitle: t('explore.ticketsLeft', { count: filterRoster(roster, 'uncleared').length }),
      onPress: () => openPage('roster?filter=uncleared'),
    },
  };

  return (
    <RowGroup>
      {requirements.map(({ type, isMet }) => {
        const title = t(`groups.requirements.${type}`);
        return isMet ? (
          <ListRow
            key={type}
            icon={Check}
            tone="success"
            title={title}
            subtitle={t('ui.stepState.done')}
            subtitleColor="success"
          />
        ) : (
          <ListRow
            key={type}
            icon={CircleDashed}
            tone="warning"
            title={title}
            {...unmetRows[type]}
          />
        );
      })}
    </RowGroup>
  );
}
