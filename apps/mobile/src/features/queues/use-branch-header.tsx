import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { BranchFilter } from '../branches/BranchFilter';
import { useBranches } from '../branches/queries';

/** The branch filter of a screen's header. A company with one branch has none. */
export function useBranchHeader(
  branchId: string | undefined,
  onChange: (branchId: string | undefined) => void,
) {
  const { t } = useTranslation();
  const branches = useBranches().data?.items ?? [];
  if (branches.length < 2) return {};

  return {
    branchName: branches.find(({ id }) => id === branchId)?.name ?? t('groups.allBranches'),
    branchButton: <BranchFilter icon={MapPin} branchId={branchId} onChange={onChange} />,
  };
}
