import {
  calculateDueDate,
  calculateForemanSettlement,
  calculateGrossInstalment,
  calculateSettlement,
  sumPaise,
  type MembershipStatus,
} from '@chit/domain';

import type { Context } from '../../context.ts';
import type { Caller } from '../../security/caller.ts';
import { listPastMonths } from './past-months.ts';
import { refuseExistingGroup, selectReusablePlan } from './queries.ts';
import { readGroupImport, type GroupImport } from './read-import.ts';
import type { GroupImportInput } from './schemas.ts';
import type { SheetTicket } from './sheet/parse-ticket-row.ts';

function getStatus(ticket: SheetTicket, isLastMonthSettled: boolean): MembershipStatus {
  if (ticket.prizedMonthNumber === null) return 'NPS';
  const needsSurety =
    ticket.holder.kind === 'subscriber' && !ticket.isPrizePaid && !isLastMonthSettled;
  return needsSurety ? 'SB' : 'PS';
}

/** Arrears and advances are measured against the settled months, without the next instalment. */
function summarizeGroup(groupImport: GroupImport) {
  const { terms, tickets } = groupImport;
  const months = listPastMonths(groupImport).map((month) => ({
    ...month,
    ...(month.isForemanMonth
      ? calculateForemanSettlement(terms)
      : calculateSettlement(terms, month.discountPaise)),
  }));
  const netsPaise = [
    calculateGrossInstalment(terms),
    ...months.map(({ nextInstalmentPaise }) => nextInstalmentPaise),
  ];
  const instalments = netsPaise.slice(0, terms.memberCount).map((netPaise, index) => ({
    monthNumber: index + 1,
    dueDate: calculateDueDate(terms.startDate, index + 1),
    netPaise,
  }));
  const owedPaise = sumPaise(netsPaise.slice(0, months.length));

  return {
    months,
    nextInstalment: instalments[months.length] ?? null,
    tickets: tickets.map((ticket) => {
      const { ticketNumber, holder, totalPaidPaise } = ticket;
      return {
        ticketNumber,
        holderName: holder.kind === 'subscriber' ? holder.name : null,
        phone: holder.kind === 'subscriber' ? holder.phone : null,
        isForeman: holder.kind === 'foreman',
        isVacant: holder.kind === 'vacant',
        status: getStatus(ticket, months.length === terms.memberCount),
        totalPaidPaise,
        arrearsPaise: Math.max(owedPaise - totalPaidPaise, 0),
        advancePaise: Math.max(totalPaidPaise - owedPaise, 0),
      };
    }),
  };
}

/** Returns what `importGroup` would create, or the sheet's problems. It writes nothing. */
export async function previewGroupImport(
  context: Context,
  operator: Caller,
  input: GroupImportInput,
) {
  const groupImport = await readGroupImport(context, operator, input);
  const { terms, problems } = groupImport;
  await refuseExistingGroup(context, terms);
  if (problems !== null) return { problems, group: null };

  const plan = await selectReusablePlan(context, terms.planName, terms).executeTakeFirst();
  const group = {
    code: terms.code,
    planName: plan?.name ?? terms.planName,
    isNewPlan: plan === undefined,
    ...summarizeGroup(groupImport),
  };
  return { problems: null, group };
}
