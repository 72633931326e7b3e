import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AmountField,
  Button,
  DateField,
  FieldSection,
  Notice,
  PercentField,
  Screen,
  TextField,
  useDiscardGuard,
} from '../../../ui';
import { BranchField } from '../../groups/BranchField';
import type { ImportTerms } from '../queries';
import type { TermsForm } from './use-terms-form';

type FieldsProps = Pick<TermsForm, 'control'>;

interface TermsStepProps {
  form: TermsForm;
  onSubmit: (terms: ImportTerms) => void;
}

export function TermsStep({ form: { control, handleSubmit }, onSubmit }: TermsStepProps) {
  const { t } = useTranslation();
  const { discardSheet } = useDiscardGuard(useFormState({ control }).isDirty);

  return (
    <Screen
      title={t('groupImports.title')}
      subtitle={t('groupImports.steps.terms')}
      gap="lg"
      footer={<Button label={t('ui.actions.continue')} onPress={handleSubmit(onSubmit)} />}
    >
      <Notice message={t('groupImports.terms.introduction')} />
      <FieldSection title={t('plans.plan')}>
        <PlanFields control={control} />
      </FieldSection>
      <FieldSection title={t('groups.group')}>
        <RunningGroupFields control={control} />
      </FieldSection>
      {discardSheet}
    </Screen>
  );
}

function PlanFields({ control }: FieldsProps) {
  const { t } = useTranslation();

  return (
    <>
      <TextField
        control={control}
        name="planName"
        label={t('plans.editor.name')}
        hint={t('groupImports.terms.planNameHint')}
        autoCapitalize="words"
      />
      <AmountField control={control} name="chitValuePaise" label={t('plans.terms.chitValue')} />
      <TextField
        control={control}
        name="memberCount"
        label={t('plans.terms.members')}
        hint={t('plans.editor.membersHint')}
        inputMode="numeric"
      />
      <PercentField
        control={control}
        name="commissionBasisPoints"
        label={t('plans.terms.commission')}
      />
    </>
  );
}

function RunningGroupFields({ control }: FieldsProps) {
  const { t } = useTranslation();

  return (
    <>
      <TextField
        control={control}
        name="code"
        label={t('groups.editor.code')}
        hint={t('groups.editor.codeHint')}
        autoCapitalize="characters"
      />
      <TextField
        control={control}
        name="registrationNumber"
        label={t('groups.terms.registrationNumber')}
        autoCapitalize="characters"
      />
      <BranchField control={control} name="branchId" />
      <DateField
        control={control}
        name="startDate"
        label={t('groups.terms.startDate')}
        hint={t('groupImports.terms.startDateHint')}
      />
      <PercentField control={control} name="capBasisPoints" label={t('groups.terms.cap')} />
      <TextField
        control={control}
        name="foremanMonthNumber"
        label={t('groups.terms.foremanMonth')}
        hint={t('groups.editor.foremanMonthHint')}
        inputMode="numeric"
      />
    </>
  );
}
