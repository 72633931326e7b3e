/** A branch's routine work, done through the server's commands, for the seed and the simulator. */
import { randomInt } from 'node:crypto';

import type { Context } from '@chit/server/context.ts';
import { issueGroupCertificate } from '@chit/server/modules/certificates/commands.ts';
import { openGroup } from '@chit/server/modules/groups/lifecycle.ts';
import { createGroup } from '@chit/server/modules/groups/save-group.ts';
import type { NewGroupInput } from '@chit/server/modules/groups/schemas.ts';
import { getDues } from '@chit/server/modules/instalments/queries.ts';
import {
  confirmPaymentManually,
  recordPayment,
} from '@chit/server/modules/payments/confirm-manually.ts';
import { joinGroup } from '@chit/server/modules/payments/join-group.ts';
import { getJoinQuote } from '@chit/server/modules/payments/join-quote.ts';
import { getPrize } from '@chit/server/modules/prizes/get-prize.ts';
import { payPrize } from '@chit/server/modules/prizes/pay-prize.ts';
import { acceptSurety } from '@chit/server/modules/prizes/review-surety.ts';
import { submitSurety } from '@chit/server/modules/prizes/submit-surety.ts';
import type { Caller } from '@chit/server/security/caller.ts';

import { COMPANY } from './demo-catalogue.ts';
import { uploadSpecimenPdf } from './specimens.ts';

const CERTIFICATES = [
  { type: 'PSO', title: 'Prior sanction order' },
  { type: 'FDR', title: 'Fixed deposit receipt' },
  { type: 'CC', title: 'Commencement certificate' },
] as const;

export function generateBankReference(): string {
  return String(randomInt(700_000_000_000, 800_000_000_000));
}

function buildTransfer(amountPaise: number) {
  return {
    amountPaise,
    method: amountPaise > COMPANY.upiLimitPaise ? 'BankTransfer' : 'Upi',
  } as const;
}

export async function openNewGroup(context: Context, operator: Caller, input: NewGroupInput) {
  const { id } = await createGroup(context, operator, input);
  for (const { type, title } of CERTIFICATES) {
    const fileId = await uploadSpecimenPdf(context, operator, 'Certificate', title);
    await issueGroupCertificate(context, operator, id, { type, fileId });
  }
  await openGroup(context, operator, id);
  return id;
}

export async function sellTickets(
  context: Context,
  operator: Caller,
  groupId: string,
  buyers: Caller[],
): Promise<void> {
  for (const buyer of buyers) {
    const transfer = buildTransfer((await getJoinQuote(context, buyer, groupId)).payablePaise);
    const payment = await joinGroup(context, buyer, groupId, transfer);
    await confirmPaymentManually(context, operator, payment.id, {
      ...transfer,
      bankReference: generateBankReference(),
    });
  }
}

export async function collectDues(context: Context, operator: Caller, membershipId: string) {
  const { outstandingPaise } = await getDues(context, membershipId);
  if (outstandingPaise === 0) return;
  await recordPayment(context, operator, membershipId, {
    ...buildTransfer(outstandingPaise),
    bankReference: generateBankReference(),
  });
}

export async function enterSurety(context: Context, operator: Caller, membershipId: string) {
  const fileId = await uploadSpecimenPdf(
    context,
    operator,
    'SuretyDocument',
    'Letter of guarantee',
  );
  return submitSurety(context, operator, membershipId, {
    type: 'Guarantors',
    guarantors: [{ name: 'Gopal Iyer', phone: '+919000000009' }],
    documentFileIds: [fileId],
  });
}

export async function payWinner(context: Context, operator: Caller, membershipId: string) {
  const { stage, transferPaise, setOffPaise, payee } = await getPrize(
    context,
    operator,
    membershipId,
  );
  if (stage !== 'Payable') {
    const surety = await enterSurety(context, operator, membershipId);
    await acceptSurety(context, operator, surety.id);
  }
  await payPrize(context, operator, membershipId, {
    transferPaise,
    setOffPaise,
    bankAccountId: payee.bankAccount?.id,
    bankReference: generateBankReference(),
  });
}
