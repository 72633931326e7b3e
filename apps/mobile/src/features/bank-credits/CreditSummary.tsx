import { useTranslation } from 'react-i18next';

import { Amount, Chip, Row, Stack, Text, type Tone } from '../../ui';
import type { BankCredit, StatementRow } from './queries';

const TONES_BY_REASON: Record<NonNullable<BankCredit['reviewReason']>, Tone> = {
  NoMatch: 'neutral',
  AmountDiffers: 'warning',
  SeveralClaims: 'warning',
  AlreadyPaid: 'warning',
  ReferenceUsed: 'warning',
  Duplicate: 'danger',
  OwnPayment: 'info',
  Reversed: 'danger',
  Assignable: 'success',
};

/** Banks join a narration's fields with no spaces, which leaves a line nowhere to wrap. */
function formatNarration(narration: string): string {
  return narration.replace(/\s*\/\s*/g, ' / ');
}

export function CreditSummary({ credit }: { credit: BankCredit | StatementRow }) {
  const { t } = useTranslation();
  const { date, narration, reviewReason } = credit;
  const otherReferences = credit.bankReferences.filter(
    (reference) => !narration.includes(reference),
  );
  const details = [narration, ...otherReferences].filter((text) => text !== '').join('/');

  return (
    <Stack padding="lg" gap="sm">
      <Row justify="between" wrap>
        <Amount variant="title" amountPaise={credit.amountPaise} />
        <Text variant="caption" color="textMuted">
          {'rowNumber' in credit
            ? t('bankCredits.preview.row', { date, rowNumber: credit.rowNumber })
            : t('bankCredits.date', { date })}
        </Text>
      </Row>
      {details !== '' && (
        <Text variant="caption" color="textMuted" language="en">
          {formatNarration(details)}
        </Text>
      )}
      {reviewReason !== null && (
        <Chip
          tone={TONES_BY_REASON[reviewReason]}
          label={t(`bankCredits.reason.${reviewReason}`)}
        />
      )}
    </Stack>
  );
}
