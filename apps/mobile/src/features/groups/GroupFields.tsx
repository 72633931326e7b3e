import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { DateField, FieldSection, Notice, PercentField, TextField } from '../../ui';
import { BranchField } from './BranchField';
import type { GroupForm } from './use-group-form';

type FormProps = Pick<GroupForm, 'control'>;

export function GroupFields({ control, isFrozen }: FormProps & { isFrozen: boolean }) {
  const { t } = useTranslation();

  return (
    <>
      <FieldSection title={t('groups.group')}>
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
          hint={isFrozen ? undefined : t('groups.editor.registrationHint')}
          autoCapitalize="characters"
        />
      </FieldSection>
      <FieldSection title={t('groups.terms.title')}>
        {isFrozen && <Notice icon={Lock} message={t('errors.GROUP_TERMS_FROZEN')} />}
        <DateField
          control={control}
          name="startDate"
          label={t('groups.terms.startDate')}
          hint={t('groups.editor.startDateHint')}
          readOnly={isFrozen}
        />
        <PercentField
          control={control}
          name="capBasisPoints"
          label={t('groups.terms.cap')}
          readOnly={isFrozen}
        />
        <TextField
          control={control}
          name="foremanMonthNumber"
          label={t('groups.terms.foremanMonth')}
          hint={t('groups.editor.foremanMonthHint')}
          inputMode="numeric"
          readOnly={isFrozen}
        />
      </FieldSection>
    </>
  );
}
