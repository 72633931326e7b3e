import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, PercentField, TextField } from '../../ui';
import { BranchField } from '../branches/BranchField';
import type { GroupInput } from './use-group-form';

/** Must be inside the `FormProvider` of a form that has these fields. */
export function GroupIdentityFields({ registrationHint }: { registrationHint?: string }) {
  const { t } = useTranslation();
  const { control } = useFormContext<GroupInput>();

  return (
    <>
      <TextField
        control={control}
        name="code"
        label={t('groups.editor.code')}
        hint={t('groups.editor.codeHint')}
        autoCapitalize="characters"
      />
      <BranchField control={control} name="branchId" />
      <TextField
        control={control}
        name="registrationNumber"
        label={t('groups.terms.registrationNumber')}
        hint={registrationHint}
        autoCapitalize="characters"
      />
    </>
  );
}

interface GroupTermFieldsProps {
  startDateHint: string;
  readOnly?: boolean;
}

/** Must be inside the `FormProvider` of a form that has these fields. */
export function GroupTermFields({ startDateHint, readOnly = false }: GroupTermFieldsProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<GroupInput>();

  return (
    <>
      <DateField
        control={control}
        name="startDate"
        label={t('groups.terms.startDate')}
        hint={startDateHint}
        readOnly={readOnly}
      />
      <PercentField
        control={control}
        name="capBasisPoints"
        label={t('groups.terms.cap')}
        readOnly={readOnly}
      />
      <TextField
        control={control}
        name="foremanMonthNumber"
        label={t('groups.terms.foremanMonth')}
        hint={t('groups.editor.foremanMonthHint')}
        inputMode="numeric"
        readOnly={readOnly}
      />
    </>
  );
}
