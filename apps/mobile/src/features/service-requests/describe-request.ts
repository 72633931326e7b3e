import { formatPhoneNumber } from '@chit/domain';
import type { Translator } from '@chit/locales';

import type { RequestSummary } from './queries';

const NO_BREAK_SPACE = '\u00A0';

type TicketName = Pick<RequestSummary, 'planName' | 'groupCode' | 'ticketNumber'>;

export function describeTicket(t: Translator, { planName, groupCode, ticketNumber }: TicketName) {
  const ticketLabel = t('ui.ticket', { ticketNumber }).replaceAll(' ', NO_BREAK_SPACE);
  return `${planName} · ${groupCode} · ${ticketLabel}`;
}

/** The request's ticket, or its new number. */
export function describeSubject(t: Translator, request: RequestSummary): string {
  const { membershipId, targetPhone } = request;
  return membershipId === null && targetPhone !== null
    ? formatPhoneNumber(targetPhone)
    : describeTicket(t, request);
}

export function isAwaitingRecipient({ type, acceptedAt, closedAt }: RequestSummary): boolean {
  return type === 'Transfer' && acceptedAt === null && closedAt === null;
}
