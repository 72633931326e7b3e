import { isAccountCleared, normalizeDigits } from '@chit/domain';

import type { RosterEntry } from './queries';

const TICKET_NUMBER_PATTERN = /^\d{1,3}$/;

export const ROSTER_FILTERS = ['all', 'overdue', 'vacant', 'uncleared'] as const;
type RosterFilter = (typeof ROSTER_FILTERS)[number];

const PREDICATES: Record<RosterFilter, (entry: RosterEntry) => boolean> = {
  all: () => true,
  overdue: ({ isVacant, overduePaise }) => !isVacant && overduePaise > 0,
  vacant: ({ isVacant }) => isVacant,
  uncleared: (entry) => !isAccountCleared(entry),
};

export function filterRoster(roster: RosterEntry[], filter: RosterFilter): RosterEntry[] {
  return roster.filter(PREDICATES[filter]);
}

/** Up to three digits are a ticket number. Other text is part of a name or a phone number. */
export function searchRoster(roster: RosterEntry[], searchText: string): RosterEntry[] {
  const text = normalizeDigits(searchText).trim().toLowerCase();
  if (text === '') return roster;
  if (TICKET_NUMBER_PATTERN.test(text)) {
    return roster.filter(({ ticketNumber }) => ticketNumber === Number(text));
  }
  const phoneText = text.replaceAll(' ', '');
  return roster.filter(
    ({ holderName, holderPhone }) =>
      holderName?.toLowerCase().includes(text) || holderPhone?.includes(phoneText),
  );
}
