import { t } from './render-app.tsx';
import { fillField, pressButton, toggleCheckbox } from './user-actions.ts';

export async function enterKycDetails({ aadhaarLastFour = '4821', pan = 'abcpe1234f' } = {}) {
  await fillField(t('kyc.details.aadhaarLastFour'), aadhaarLastFour);
  await fillField(t('kyc.pan'), pan);
  await pressButton(t('ui.actions.continue'));
}

export async function takeKycPhoto() {
  await pressButton(t('kyc.camera.open'));
  await pressButton(t('kyc.camera.usePhoto'));
}

/** Goes from the first step of the KYC flow to the last, and ticks the consent box. */
export async function completeKycSteps() {
  await enterKycDetails();
  await takeKycPhoto();
  await takeKycPhoto();
  await toggleCheckbox();
}
