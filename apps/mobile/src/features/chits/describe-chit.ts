import { calculateDueDate, calculateNoticeDeadline } from '@chit/domain';
import type { Translator } from '@chit/locales';

import type { PaymentSummary } from '../payments';
import type { ChitSummary } from './queries';

export function describeUnconfirmedPayment(t: Translator, payment: PaymentSummary): string {
  return t(`chits.unconfirmed.${payment.state === 'Pending' ? 'Pending' : 'Initiated'}`, payment);
}

export function describeRemovalNotice(
  t: Translator,
  removalNoticeAt: string,
  today: string,
): string {
  const deadline = calculateNoticeDeadline(new Date(removalNoticeAt));
  return t(today > deadline ? 'chits.notices.removalEnded' : 'chits.notices.removal', { deadline });
}

/** Says when the chit starts, ends or ended. */
export function describeTerm(t: Translator, chit: ChitSummary): string {
  if (chit.endedAt !== null) return t('chits.ended', chit);
  if (chit.phase === 'NotStarted') return t('chits.starts', chit);
  return t('chits.ends', { lastDueDate: calculateDueDate(chit.startDate, chit.memberCount) });
}
