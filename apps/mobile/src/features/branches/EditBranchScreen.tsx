import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '../../navigation/NotFoundScreen';
import { QueryBoundary } from '../../ui';
import { BranchEditor } from './BranchEditor';
import { useBranches } from './queries';

export function EditBranchScreen() {
  const { t } = useTranslation();
  const { branchId } = useLocalSearchParams<{ branchId: string }>();
  const query = useBranches();

  return (
    <QueryBoundary
      query={query}
      title={t('branches.editBranch')}
      skeleton={['heading', 'fieldCard', 'heading', 'fieldCard']}
    >
      {({ items }) => {
        const branch = items.find(({ id }) => id === branchId);
        return branch ? <BranchEditor branch={branch} /> : <NotFoundScreen />;
      }}
    </QueryBoundary>
  );
}
