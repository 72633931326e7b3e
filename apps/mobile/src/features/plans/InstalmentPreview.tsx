import { calculateCommission, calculateGrossInstalment, formatRupees } from '@chit/domain';
import Calculator from 'lucide-react-native/icons/calculator';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmountHeading, Notice, Stat, StatRow, SummaryCard } from '../../ui';
import type { Plan } from './queries';
import { parseTermsInput, type PlanForm } from './use-plan-form';

interface InstalmentPreviewProps {
  control: PlanForm['control'];
  plan: Plan | undefined;
  /** After a submit, a refusal is shown under its field. */
  isSubmitted: boolean;
}

export function InstalmentPreview({ control, plan, isSubmitted }: InstalmentPreviewProps) {
  const { t } = useTranslation();
  const parsed = useWatch({ control, compute: (input) => parseTermsInput(input, plan) });

  if (parsed?.refusal && !isSubmitted) {
    return <Notice tone="warning" message={t(`errors.${parsed.refusal}`)} />;
  }
  if (!parsed || parsed.refusal) {
    return <Notice icon={Calculator} message={t('plans.editor.previewHint')} />;
  }

  const { terms } = parsed;
  return (
    <SummaryCard>
      <AmountHeading
        label={t('plans.editor.instalment')}
        amountPaise={calculateGrossInstalment(terms)}
      />
      <StatRow>
        <Stat label={t('plans.terms.months')} value={terms.memberCount} />
        <Stat
          label={t('plans.editor.monthlyCommission')}
          value={formatRupees(calculateCommission(terms))}
        />
      </StatRow>
    </SummaryCard>
  );
}
