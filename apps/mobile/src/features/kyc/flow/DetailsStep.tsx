import { ID_TYPES, parseIdNumber, parsePan } from '@chit/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  buildChoiceRule,
  buildParserRule,
  Button,
  ChoiceField,
  TextField,
  useValidatedForm,
} from '../../../ui';
import { AADHAAR_MASK, completeIdNumber } from './id-number';
import type { KycDetails } from './kyc-draft';
import { StepScreen } from './StepScreen';

interface DetailsStepProps {
  details: KycDetails;
  onChange: (details: KycDetails) => void;
  onContinue: (details: KycDetails) => void;
}

function buildRules({ idType }: KycDetails) {
  const isValidIdNumber = (idNumber: string) =>
    parseIdNumber(idType, completeIdNumber({ idType, idNumber })) !== null;

  return {
    idType: buildChoiceRule(ID_TYPES),
    idNumber: buildParserRule(
      (text) => (isValidIdNumber(text) ? text : null),
      idType === 'Aadhaar' ? 'kyc.details.aadhaarInvalid' : 'errors.ID_NUMBER_INVALID',
    ),
    pan: buildParserRule(parsePan, 'errors.PAN_INVALID'),
  };
}

export function DetailsStep({ details, onChange, onContinue }: DetailsStepProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, setFocus, subscribe } = useValidatedForm(buildRules, details);

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => onChange(values) }),
    [subscribe, onChange],
  );

  return (
    <StepScreen
      step="details"
      footer={<Button label={t('ui.actions.continue')} onPress={handleSubmit(onContinue)} />}
    >
      <ChoiceField
        control={control}
        name="idType"
        layout="rows"
        label={t('kyc.details.idType')}
        options={ID_TYPES.map((value) => ({ value, label: t(`ui.idType.${value}`) }))}
      />
      {details.idType === 'Aadhaar' ? (
        <TextField
          control={control}
          name="idNumber"
          label={t('kyc.details.aadhaarLastFour')}
          hint={t('kyc.details.aadhaarHint')}
          prefix={AADHAAR_MASK}
          placeholder="_ _ _ _"
          inputMode="numeric"
          autoComplete="off"
          onNext={() => setFocus('pan')}
        />
      ) : (
        <TextField
          control={control}
          name="idNumber"
          label={t('kyc.details.idNumber', { idType: t(`ui.idType.${details.idType}`) })}
          hint={t('kyc.details.idNumberHint')}
          autoCapitalize="characters"
          autoComplete="off"
          onNext={() => setFocus('pan')}
        />
      )}
      <TextField
        control={control}
        name="pan"
        label={t('kyc.pan')}
        hint={t('kyc.details.panHint')}
        autoCapitalize="characters"
        autoComplete="off"
      />
    </StepScreen>
  );
}
