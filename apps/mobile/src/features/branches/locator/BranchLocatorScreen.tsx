import { calculateDistanceKilometers, type Coordinates } from '@chit/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListScreen } from '../../../ui';
import { useBranches } from '../queries';
import { BranchLocationCard, type LocatedBranch } from './BranchLocationCard';
import { PositionNotice } from './PositionNotice';
import { usePosition } from './use-position';

function sortByDistance(branches: LocatedBranch[], origin: Coordinates): LocatedBranch[] {
  return branches
    .map((branch) => ({
      ...branch,
      distanceKilometers: calculateDistanceKilometers(origin, branch),
    }))
    .sort((first, second) => first.distanceKilometers - second.distanceKilometers);
}

export function BranchLocatorScreen() {
  const { t } = useTranslation();
  const query = useBranches();
  const position = usePosition();
  const { coordinates } = position;
  const branches = query.data?.items;

  return (
    <ListScreen
      // The list reorders rows only visually. Remounting gives screen readers the new order too.
      key={coordinates ? 'byDistance' : 'byCity'}
      title={t('settings.more.branches')}
      query={{
        ...query,
        data: branches && coordinates ? sortByDistance(branches, coordinates) : branches,
      }}
      header={Boolean(branches?.length) && <PositionNotice position={position} />}
      getItemKey={({ id }) => id}
      renderItem={(branch, index) => (
        <BranchLocationCard branch={branch} isNearest={coordinates !== null && index === 0} />
      )}
      empty={{
        illustration: 'branch',
        title: t('support.branches.empty'),
        action: { label: t('settings.more.support'), onPress: () => router.navigate('/support') },
      }}
    />
  );
}
