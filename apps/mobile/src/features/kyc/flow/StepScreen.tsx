import { usePreventRemove } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressBar, Screen } from '../../../ui';
import { KYC_STEPS, type KycStep } from './kyc-draft';

interface StepScreenProps {
  step: KycStep;
  /** Returns to the previous step. Without it, going back leaves the flow. */
  onBack?: () => void;
  footer: ReactNode;
  children: ReactNode;
}

export function StepScreen({ step, onBack, footer, children }: StepScreenProps) {
  const { t } = useTranslation();
  const stepNumber = KYC_STEPS.indexOf(step) + 1;
  const progressLabel = t('kyc.step', { stepNumber, stepCount: KYC_STEPS.length });

  // Makes Android's back button act like the header's.
  usePreventRemove(onBack !== undefined, () => onBack?.());

  return (
    <Screen
      title={t(`kyc.${step}.title`)}
      subtitle={progressLabel}
      onBack={onBack}
      gap="lg"
      footer={footer}
    >
      <ProgressBar fraction={stepNumber / KYC_STEPS.length} accessibilityLabel={progressLabel} />
      {children}
    </Screen>
  );
}
