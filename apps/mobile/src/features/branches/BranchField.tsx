import { router } from 'expo-router';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice, QueryView, SelectField, type FieldProps } from '../../ui';
import { buildBranchOption } from './branch-option';
import { useBranches } from './queries';

export function BranchField<Values extends FieldValues, Output>({
  control,
  name,
}: Omit<FieldProps<Values, Output>, 'label' | 'hint'>) {
  const { t } = useTranslation();
  const branches = useBranches();

  return (
    <QueryView query={branches} skeleton={['field']}>
      {({ items }) =>
        items.length === 0 ? (
          <Notice
            tone="warning"
            message={t('groups.editor.noBranch')}
            onPress={() => router.push('/operator/branches')}
          />
        ) : (
          <SelectField
            control={control}
            name={name}
            label={t('groups.branch')}
            options={items.map(buildBranchOption)}
          />
        )
      }
    </QueryView>
  );
}
