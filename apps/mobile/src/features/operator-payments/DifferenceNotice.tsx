import { useTranslation } from 'react-i18next';

import { Notice } from '../../ui';

interface DifferenceNoticeProps {
  /** Null while the typed amount is not valid. */
  amountPaise: number | null;
  expectedPaise: number;
}

export function DifferenceNotice({ amountPaise, expectedPaise }: DifferenceNoticeProps) {
  const { t } = useTranslation();
  if (amountPaise === null || amountPaise === expectedPaise) return null;

  const direction = amountPaise < expectedPaise ? 'less' : 'more';
  const differencePaise = Math.abs(amountPaise - expectedPaise);
  return (
    <Notice
      tone="warning"
      message={t(`operatorPayments.confirm.${direction}`, { differencePaise })}
    />
  );
}
