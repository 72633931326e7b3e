import { PLAN_TAGS } from '@chit/domain';
import Lock from 'lucide-react-native/icons/lock';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  EditorScreen,
  FieldCard,
  MultiChoiceField,
  Notice,
  TextField,
  useFormExit,
} from '../../ui';
import { FileUploadField } from '../documents';
import { InstalmentPreview } from './InstalmentPreview';
import { PlanTermFields } from './PlanTermFields';
import { useCreatePlan, useUpdatePlan, type Plan } from './queries';
import { usePlanForm } from './use-plan-form';

/** Edits `plan`, or creates a plan when it is omitted. */
export function PlanEditor({ plan }: { plan?: Plan }) {
  const { t } = useTranslation();
  const createPlan = useCreatePlan();
  const updatePlan = useUpdatePlan();
  const form = usePlanForm(plan);
  const { control, handleSubmit, formState } = form;
  const { discardSheet, closeForm } = useFormExit(formState.isDirty);
  const isFrozen = plan !== undefined && plan.status !== 'Draft';

  const savePlan = handleSubmit((body) => {
    const callbacks = { onSuccess: () => closeForm(t('plans.editor.saved')) };
    if (plan) updatePlan.mutate({ path: { planId: plan.id }, body }, callbacks);
    else createPlan.mutate({ body }, callbacks);
  });

  return (
    <EditorScreen
      title={t(plan ? 'plans.editPlan' : 'plans.newPlan')}
      command={plan ? updatePlan : createPlan}
      onSave={savePlan}
    >
      <FieldCard>
        <TextField
          control={control}
          name="name"
          label={t('plans.editor.name')}
          autoCapitalize="words"
        />
        {isFrozen && <Notice icon={Lock} message={t('errors.PLAN_TERMS_FROZEN')} />}
        <FormProvider {...form}>
          <PlanTermFields readOnly={isFrozen} />
        </FormProvider>
      </FieldCard>
      <InstalmentPreview control={control} plan={plan} isSubmitted={formState.isSubmitted} />
      <MultiChoiceField
        control={control}
        name="tags"
        label={t('plans.editor.tags')}
        options={PLAN_TAGS.map((value) => ({ value, label: t(`ui.planTag.${value}`) }))}
      />
      <FileUploadField
        control={control}
        name="byeLawsFileId"
        label={t('plans.byeLaws')}
        purpose="PlanDocument"
        kind="pdf"
      />
      <FileUploadField
        control={control}
        name="draftAgreementFileId"
        label={t('plans.draftAgreement')}
        hint={t('plans.editor.documentsHint')}
        purpose="PlanDocument"
        kind="pdf"
      />
      {discardSheet}
    </EditorScreen>
  );
}
