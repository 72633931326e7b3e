import type { CertificateType, GroupStatus } from './vocabulary.ts';

export const GROUP_REQUIREMENT_TYPES = [
  'RegistrationNumber',
  'PSO',
  'StartDate',
  'TicketsTaken',
  'CC',
  'MonthsSettled',
  'AccountsCleared',
] as const;
export type GroupRequirementType = (typeof GROUP_REQUIREMENT_TYPES)[number];

type GroupRequirement = { type: GroupRequirementType; isMet: boolean };

type TicketAccount = { balancePaise: number; outstandingPaise: number };

type GroupState = {
  status: GroupStatus;
  registrationNumber: string | null;
  startDate: string;
  memberCount: number;
  settledMonthCount: number;
  certificates: readonly { type: CertificateType }[];
  /** Every membership, removed ones included. */
  roster: readonly (TicketAccount & { isVacant: boolean })[];
};

/** A zero balance alone is not enough: an unpaid prize can equal the unpaid instalments. */
export function isAccountCleared({ balancePaise, outstandingPaise }: TicketAccount): boolean {
  return balancePaise === 0 && outstandingPaise === 0;
}

export function canCancelGroup(status: GroupStatus): boolean {
  return status === 'Draft' || status === 'Open' || status === 'Full';
}

/** Lists what the group's next transition requires: opening, starting or closing. */
export function listGroupRequirements(group: GroupState, today: string): GroupRequirement[] {
  const certificateTypes = group.certificates.map(({ type }) => type);
  switch (group.status) {
    case 'Draft':
      return [
        { type: 'RegistrationNumber', isMet: group.registrationNumber !== null },
        { type: 'PSO', isMet: certificateTypes.includes('PSO') },
        // Opening freezes the start date, from which every due date is counted.
        { type: 'StartDate', isMet: group.startDate >= today },
      ];
    case 'Open':
    case 'Full':
      return [
        { type: 'TicketsTaken', isMet: !group.roster.some(({ isVacant }) => isVacant) },
        { type: 'CC', isMet: certificateTypes.includes('CC') },
      ];
    case 'Running':
      return [
        { type: 'MonthsSettled', isMet: group.settledMonthCount === group.memberCount },
        { type: 'AccountsCleared', isMet: group.roster.every(isAccountCleared) },
      ];
    case 'Closed':
    case 'Cancelled':
      return [];
  }
}
