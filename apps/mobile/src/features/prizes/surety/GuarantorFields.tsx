import { MAXIMUM_GUARANTOR_COUNT } from '@chit/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Card, PhoneField, Row, Stack, Text, TextField } from '../../../ui';
import { BLANK_GUARANTOR, type SuretyControl } from './use-surety-form';

export function GuarantorFields({ control }: { control: SuretyControl }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'guarantors' });

  return (
    <Stack gap="md">
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <Row justify="between" wrap>
            <Text variant="heading">{t('prizes.surety.guarantor', { number: index + 1 })}</Text>
            {fields.length > 1 && (
              <Button
                variant="text"
                compact
                label={t('ui.actions.remove')}
                onPress={() => remove(index)}
              />
            )}
          </Row>
          <TextField
            control={control}
            name={`guarantors.${index}.name`}
            label={t('operatorPayments.counter.guarantorName')}
            autoCapitalize="words"
          />
          {/* Autofill would offer her own number. */}
          <PhoneField
            control={control}
            name={`guarantors.${index}.phone`}
            label={t('auth.signIn.phone')}
          />
        </Card>
      ))}
      {fields.length < MAXIMUM_GUARANTOR_COUNT && (
        <Button
          variant="secondary"
          compact
          icon={Plus}
          label={t('prizes.surety.addGuarantor')}
          onPress={() => append(BLANK_GUARANTOR)}
        />
      )}
    </Stack>
  );
}
