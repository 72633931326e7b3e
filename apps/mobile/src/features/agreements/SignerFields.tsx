import { useTranslation } from 'react-i18next';

import { CheckboxField, FieldCard, Section, TextField } from '../../ui';
import type { SignerForm } from './use-signer-form';

export function SignerFields({ form: { control, setFocus } }: { form: SignerForm }) {
  const { t } = useTranslation();

  return (
    <Section title={t('agreements.form.title')}>
      <FieldCard>
        <TextField
          control={control}
          name="address"
          label={t('agreements.form.address')}
          hint={t('agreements.form.addressHint')}
          multiline
          autoCapitalize="words"
          autoComplete="street-address"
        />
        <TextField
          control={control}
          name="nomineeName"
          label={t('agreements.form.nomineeName')}
          hint={t('agreements.form.nomineeHint')}
          autoCapitalize="words"
          autoComplete="off"
          onNext={() => setFocus('nomineeRelationship')}
        />
        <TextField
          control={control}
          name="nomineeRelationship"
          label={t('agreements.form.nomineeRelationship')}
          hint={t('agreements.form.relationshipHint')}
          autoComplete="off"
        />
      </FieldCard>
      <CheckboxField control={control} name="hasConsented" label={t('agreements.form.consent')} />
    </Section>
  );
}
