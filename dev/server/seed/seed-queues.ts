import { previewStatementImport } from '@chit/server/modules/bank-credits/imports/preview-import.ts';
import { startStatementImport } from '@chit/server/modules/bank-credits/imports/run-import.ts';
import { storeFile } from '@chit/server/modules/files/file-storage.ts';
import { getInstalmentQuote } from '@chit/server/modules/payments/instalment-quote.ts';
import { claimBankReference } from '@chit/server/modules/payments/report-payment.ts';
import { startPayment } from '@chit/server/modules/payments/start-payment.ts';
import { acceptTransfer } from '@chit/server/modules/service-requests/answer-request.ts';
import { requestTransfer } from '@chit/server/modules/service-requests/ticket-requests.ts';

import { runDueJobs } from '../run-due-jobs.ts';
import { generateBankReference } from './branch-work.ts';
import { DEMO_SUBSCRIBER } from './demo-users.ts';
import { APPLICANTS, registerApplicant } from './seed-users.ts';
import type { Seeder } from './seeder.ts';

function getTicketHolder({ context }: Seeder, name: string, groupCode: string) {
  return context.database
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .innerJoin('groups', 'groups.id', 'memberships.groupId')
    .select(['memberships.id as membershipId', 'users.id as userId', 'role', 'phone'])
    .where('users.name', '=', name)
    .where('groups.code', '=', groupCode)
    .executeTakeFirstOrThrow();
}

async function seedPendingPayment(seeder: Seeder, payerName: string) {
  const { context } = seeder;
  const payer = await getTicketHolder(seeder, payerName, 'VY-04');
  const { payablePaise: amountPaise } = await getInstalmentQuote(
    context,
    payer,
    payer.membershipId,
  );
  const payment = await startPayment(context, payer, payer.membershipId, {
    method: 'Upi',
    amountPaise,
  });
  const bankReference = generateBankReference();
  await claimBankReference(context, payer, payment.id, bankReference);
  return { amountPaise, bankReference };
}

/** The first row confirms a payment, the second only names its payer, and the third is no payment. */
async function seedStatement(seeder: Seeder): Promise<void> {
  const { context, operator, today } = seeder;
  const { amountPaise, bankReference } = await seedPendingPayment(seeder, 'Meena Nair');
  const rows = [
    ['Date', 'Narration', 'Credit'],
    [today, `UPI/${bankReference}/MEENA NAIR`, amountPaise / 100],
    [today, `UPI/${generateBankReference()}/DIVYA KUMAR/CHIT`, amountPaise / 100],
    [today, 'CASH DEPOSIT T NAGAR', 84_000],
  ];
  const file = await storeFile(context, operator, {
    purpose: 'Spreadsheet',
    contentType: 'text/csv',
    bytes: Buffer.from(rows.map((row) => row.join(',')).join('\n')),
  });
  const statement = await previewStatementImport(context, operator, {
    fileId: file.id,
    fileName: 'Demo statement.csv',
  });
  await startStatementImport(context, operator, statement.id);
  await runDueJobs(context);
}

async function seedTransferRequest(seeder: Seeder): Promise<void> {
  const holder = await getTicketHolder(seeder, 'Kavitha Kumar', 'SV-15');
  const recipient = await getTicketHolder(seeder, 'Prakash Shetty', 'SV-12');
  const request = await requestTransfer(seeder.context, holder, {
    membershipId: holder.membershipId,
    phone: recipient.phone,
    details: 'I am moving abroad. My brother will take over this chit.',
  });
  await acceptTransfer(seeder.context, recipient, request.id);
}

/** Leaves KYC submissions, bank accounts, a payment, bank credits and a request for the operator. */
export async function seedQueues(seeder: Seeder): Promise<void> {
  for (const person of APPLICANTS) await registerApplicant(seeder.context, person);
  await seedPendingPayment(seeder, DEMO_SUBSCRIBER.name);
  await seedStatement(seeder);
  await seedTransferRequest(seeder);
}
