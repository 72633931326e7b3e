import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';

import { Select, type Option } from '../../ui';
import { buildBranchOption } from './branch-option';
import { useBranches } from './queries';

interface BranchFilterProps {
  /** Undefined selects every branch. */
  branchId: string | undefined;
  onChange: (branchId: string | undefined) => void;
  /** Shows a pill with this icon in place of a field. */
  icon?: LucideIcon;
}

/** Renders nothing until the company has more than one branch. */
export function BranchFilter({ branchId, onChange, icon }: BranchFilterProps) {
  const { t } = useTranslation();
  const branches = useBranches().data?.items ?? [];
  if (branches.length < 2) return null;

  const options: Option<string | undefined>[] = [
    { value: undefined, label: t('groups.allBranches') },
    ...branches.map(buildBranchOption),
  ];
  return (
    <Select
      compact={icon !== undefined}
      icon={icon}
      label={t('groups.branch')}
      options={options}
      value={branchId}
      onChange={onChange}
    />
  );
}
