import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FieldSection, Notice, Screen, TextField, useDiscardGuard } from '../../../ui';
import { GroupIdentityFields, GroupTermFields } from '../../groups/GroupFields';
import { PlanTermFields } from '../../plans/PlanTermFields';
import type { ImportTerms } from '../queries';
import type { TermsForm } from './use-terms-form';

interface TermsStepProps {
  form: TermsForm;
  onSubmit: (terms: ImportTerms) => void;
}

export function TermsStep({ form, onSubmit }: TermsStepProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = form;
  const { discardSheet } = useDiscardGuard(useFormState({ control }).isDirty);

  return (
    <Screen
      title={t('groupImports.title')}
      subtitle={t('groupImports.steps.terms')}
      gap="lg"
      footer={<Button label={t('ui.actions.continue')} onPress={handleSubmit(onSubmit)} />}
    >
      <Notice message={t('groupImports.terms.introduction')} />
      <FormProvider {...form}>
        <FieldSection title={t('plans.plan')}>
          <TextField
            control={control}
            name="planName"
            label={t('plans.editor.name')}
            hint={t('groupImports.terms.planNameHint')}
            autoCapitalize="words"
          />
          <PlanTermFields />
        </FieldSection>
        <FieldSection title={t('groups.group')}>
          <GroupIdentityFields />
          <GroupTermFields startDateHint={t('groupImports.terms.startDateHint')} />
        </FieldSection>
      </FormProvider>
      {discardSheet}
    </Screen>
  );
}
