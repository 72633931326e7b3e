import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { useIsRowWidthLimited } from '../../ui';
import { BranchFilter } from '../branches/BranchFilter';
import { useBranches } from '../branches/queries';

/**
 * A screen's branch filter: a name and a button for its header, or a field for its body when the
 * title needs the header's width. A company with one branch has neither.
 */
export function useBranchControls(
  branchId: string | undefined,
  onChange: (branchId: string | undefined) => void,
) {
  const { t } = useTranslation();
  const isWidthLimited = useIsRowWidthLimited();
  const branches = useBranches().data?.items ?? [];
  if (branches.length < 2) return {};
  if (isWidthLimited) {
    return { branchField: <BranchFilter branchId={branchId} onChange={onChange} /> };
  }

  return {
    branchName: branches.find(({ id }) => id === branchId)?.name ?? t('groups.allBranches'),
    branchButton: <BranchFilter icon={MapPin} branchId={branchId} onChange={onChange} />,
  };
}
