import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmountField, PercentField, TextField } from '../../ui';
import type { TermsInput } from './use-plan-form';

/** Must be inside the `FormProvider` of a form that has these fields. */
export function PlanTermFields({ readOnly = false }: { readOnly?: boolean }) {
  const { t } = useTranslation();
  const { control } = useFormContext<TermsInput>();

  return (
    <>
      <AmountField
        control={control}
        name="chitValuePaise"
        label={t('plans.terms.chitValue')}
        readOnly={readOnly}
      />
      <TextField
        control={control}
        name="memberCount"
        label={t('plans.terms.members')}
        hint={t('plans.editor.membersHint')}
        inputMode="numeric"
        readOnly={readOnly}
      />
      <PercentField
        control={control}
        name="commissionBasisPoints"
        label={t('plans.terms.commission')}
        readOnly={readOnly}
      />
    </>
  );
}
