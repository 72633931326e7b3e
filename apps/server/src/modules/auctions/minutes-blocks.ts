import {
  formatRupees,
  formatTicketNumber,
  type AuctionEvent,
  type AuctionResult,
} from '@chit/domain';
import type { Translator } from '@chit/locales';

import type { PdfBlock } from '../../documents/pdf-document.ts';
import type { Group } from '../groups/get-group.ts';
import type { Auction } from './get-auction.ts';

export interface TicketHolder {
  ticketNumber: number;
  name: string | null;
}

interface Minutes {
  auction: Auction;
  group: Group;
  events: AuctionEvent[];
  result: AuctionResult;
  presentTickets: TicketHolder[];
  winner: TicketHolder;
}

/** The no-break space keeps a ticket's number on the line of its holder's name. */
function formatHolder({ ticketNumber, name }: TicketHolder): string {
  const ticket = formatTicketNumber(ticketNumber);
  return name === null ? ticket : `${ticket}\u00A0(${name})`;
}

function describeEvent(t: Translator, event: AuctionEvent): string {
  if (event.type === 'bid' && event.isAdvance) return t('settlements.minutes.events.advanceBid');
  if (event.type !== 'rescheduled') return t(`settlements.minutes.events.${event.type}`);
  const { startsAt, reason } = event;
  return reason === null
    ? t('settlements.minutes.events.interrupted', { startsAt })
    : t('settlements.minutes.events.rescheduled', { startsAt, reason });
}

function buildSummary(t: Translator, minutes: Minutes): PdfBlock[] {
  const { auction, group, events, result, winner } = minutes;
  const openedAt = events.findLast(({ type }) => type === 'opened')?.createdAt;
  const values = [
    ['plan', group.planName],
    ['registrationNumber', group.registrationNumber ?? ''],
    ['instalmentNumber', `${auction.monthNumber} / ${group.memberCount}`],
    ['openedAt', t('settlements.minutes.timestamp', { time: openedAt })],
    ['endedAt', t('settlements.minutes.timestamp', { time: auction.endsAt.toISOString() })],
    ['winner', formatHolder(winner)],
    ['method', t(`ui.settlementMethod.${result.method}`)],
    ['chitValue', formatRupees(group.chitValuePaise)],
    ['discount', formatRupees(result.discountPaise)],
    ['commission', formatRupees(result.commissionPaise)],
    ['dividend', formatRupees(result.dividendPaise)],
    ['nextInstalment', formatRupees(result.nextInstalmentPaise)],
  ] as const;
  return [
    { type: 'amount', label: t('settlements.minutes.prize'), amountPaise: result.prizePaise },
    {
      type: 'fields',
      rows: values.map(([key, value]) => ({ label: t(`settlements.minutes.${key}`), value })),
    },
  ];
}

function buildDraw(t: Translator, { auction, result }: Minutes): PdfBlock[] {
  if (result.method === 'HighestBid') return [];
  const values = [
    ['drawTickets', result.candidateTicketNumbers.map(formatTicketNumber).join(', ')],
    ['auctionId', auction.id],
    ['seedHash', auction.seedHash],
    ['seed', result.seedHex],
  ] as const;
  return [
    { type: 'heading', text: t('settlements.minutes.draw') },
    {
      type: 'fields',
      rows: values.map(([key, value]) => ({ label: t(`settlements.minutes.${key}`), value })),
    },
  ];
}

function buildProceedings(t: Translator, { events, presentTickets }: Minutes): PdfBlock[] {
  return [
    { type: 'heading', text: t('settlements.minutes.present') },
    {
      type: 'paragraph',
      text: presentTickets.map(formatHolder).join(', ') || t('settlements.minutes.nobodyPresent'),
    },
    { type: 'heading', text: t('settlements.minutes.proceedings') },
    {
      type: 'table',
      columns: [
        { label: t('settlements.minutes.time') },
        { label: t('settlements.minutes.event'), isWide: true },
        { label: t('settlements.minutes.ticket'), align: 'right' },
        { label: t('settlements.minutes.discount'), align: 'right' },
      ],
      rows: events.map((event) => [
        t('settlements.minutes.timestamp', { time: event.createdAt }),
        describeEvent(t, event),
        event.type === 'bid' ? formatTicketNumber(event.ticketNumber) : '',
        event.type === 'bid' ? formatRupees(event.discountPaise) : '',
      ]),
    },
  ];
}

function buildSignatures(t: Translator, { auction, result, winner }: Minutes): PdfBlock {
  const witness = t('settlements.minutes.witness');
  return {
    type: 'signatures',
    declaration: t('settlements.minutes.declaration', {
      groupCode: auction.groupCode,
      monthNumber: auction.monthNumber,
      ticketNumber: winner.ticketNumber,
      discountPaise: result.discountPaise,
    }),
    labels: [t('settlements.minutes.foreman'), t('settlements.minutes.prized'), witness, witness],
  };
}

export function buildMinutesBlocks(t: Translator, minutes: Minutes): PdfBlock[] {
  return [
    ...buildSummary(t, minutes),
    ...buildProceedings(t, minutes),
    ...buildDraw(t, minutes),
    buildSignatures(t, minutes),
  ];
}
