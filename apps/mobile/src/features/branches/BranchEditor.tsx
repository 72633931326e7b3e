import { useTranslation } from 'react-i18next';

import { EditorScreen, FieldSection, TextField, useFormExit } from '../../ui';
import { CoordinatesField } from './CoordinatesField';
import { useCreateBranch, useUpdateBranch, type Branch } from './queries';
import { useBranchForm } from './use-branch-form';

/** Edits `branch`, or creates a branch when it is omitted. */
export function BranchEditor({ branch }: { branch?: Branch }) {
  const { t } = useTranslation();
  const createBranch = useCreateBranch();
  const updateBranch = useUpdateBranch();
  const form = useBranchForm(branch);
  const { control, handleSubmit, formState } = form;
  const { discardSheet, closeForm } = useFormExit(formState.isDirty);

  const saveBranch = handleSubmit(({ coordinates, ...fields }) => {
    const body = { ...fields, ...coordinates };
    const callbacks = { onSuccess: () => closeForm(t('branches.saved')) };
    if (branch) updateBranch.mutate({ path: { branchId: branch.id }, body }, callbacks);
    else createBranch.mutate({ body }, callbacks);
  });

  return (
    <EditorScreen
      title={t(branch ? 'branches.editBranch' : 'branches.newBranch')}
      command={branch ? updateBranch : createBranch}
      onSave={saveBranch}
    >
      <FieldSection title={t('branches.sections.details')}>
        <TextField
          control={control}
          name="name"
          label={t('branches.name')}
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="hours"
          label={t('branches.hours')}
          hint={t('branches.hoursHint')}
        />
      </FieldSection>
      <FieldSection title={t('branches.sections.location')}>
        <TextField control={control} name="address" label={t('branches.address')} multiline />
        <TextField
          control={control}
          name="city"
          label={t('branches.city')}
          autoCapitalize="words"
        />
        <CoordinatesField form={form} />
      </FieldSection>
      {discardSheet}
    </EditorScreen>
  );
}
