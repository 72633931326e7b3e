import { randomUUID } from 'node:crypto';

import { calculateHmac } from '@chit/server/security/hmac.ts';

import type { TestServer } from '../server/test-server.ts';
import { createBankReference } from './money.ts';
import { createPendingPayment } from './payments.ts';
import type { TestMember } from './running-groups.ts';
import { getDefaultOperator, type TestUser } from './users.ts';

export const GATEWAY_SECRET = 'test-webhook-secret';

export interface StatementLine {
  amountPaise: number;
  bankReference?: string;
  /** The rest of the narration: a name, a UPI address or the payer's note. */
  text?: string;
  /** DD/MM/YYYY. */
  date?: string;
  chequeNumber?: string;
  balancePaise?: number;
}

export function buildStatement(lines: StatementLine[]): string {
  const rows = lines.map(({ date = '09/01/2027', bankReference, text = 'PAYER', ...line }) => [
    date,
    bankReference === undefined ? text : `UPI/${bankReference}/${text}`,
    line.chequeNumber ?? '',
    line.amountPaise / 100,
    line.balancePaise === undefined ? '' : line.balancePaise / 100,
  ]);
  return ['Date,Narration,Cheque No,Credit,Balance', ...rows.map((row) => row.join(','))].join(
    '\n',
  );
}

/** A Pending payment with a new UTR, and the statement line that matches it. */
export async function createClaimedPayment(
  server: TestServer,
  member: TestMember,
  amountPaise?: number,
) {
  const bankReference = createBankReference();
  const payment = await createPendingPayment(server, member, {
    amountPaise,
    claimedBankReference: bankReference,
  });
  return { payment, line: { bankReference, amountPaise: payment.amountPaise } };
}

/** Uploads the lines as a statement, and returns its preview. */
export async function previewStatement({ api }: TestUser, lines: StatementLine[]) {
  const upload = await api.post('/files?purpose=Spreadsheet', Buffer.from(buildStatement(lines)));
  const { data } = await api.post('/operator/statement-imports', {
    fileId: upload.data.id,
    fileName: 'HDFC January.csv',
  });
  return (await api.get(`/operator/statement-imports/${data.id}`)).data;
}

/** Previews, confirms and runs an import, by default as the default operator. Returns its result. */
export async function importStatement(
  server: TestServer,
  lines: StatementLine[],
  importer?: TestUser,
) {
  const operator = importer ?? (await getDefaultOperator(server));
  const { id } = await previewStatement(operator, lines);
  await operator.api.post(`/operator/statement-imports/${id}/confirm`);
  await server.runDueJobs();
  return (await operator.api.get(`/operator/statement-imports/${id}`)).data;
}

/** The credits that an operator finds by a UTR, an amount or a part of the narration. */
export async function searchCredits(server: TestServer, search: string, state = 'Review') {
  const { api } = await getDefaultOperator(server);
  const query = new URLSearchParams({ state, search });
  return (await api.get(`/operator/bank-credits?${query}`)).data.items;
}

export function buildGatewayCallback(server: TestServer, line: StatementLine) {
  const entity = {
    id: `pay_${randomUUID()}`,
    amount: line.amountPaise,
    currency: 'INR',
    description: line.text ?? null,
    vpa: 'payer@okaxis',
    notes: [],
    acquirer_data: { rrn: line.bankReference ?? null },
  };
  return {
    entity: 'event',
    event: 'payment.captured',
    contains: ['payment'],
    payload: { payment: { entity } },
    created_at: Math.floor(server.clock.getTime().getTime() / 1000),
  };
}

export function sendGatewayCallback(server: TestServer, callback: object, secret = GATEWAY_SECRET) {
  // The indentation is lost if the server parses the body before it verifies the signature.
  const body = Buffer.from(JSON.stringify(callback, null, 2));
  return server.api.post('/callbacks/razorpay', body, {
    'content-type': 'application/json',
    'x-razorpay-signature': calculateHmac(secret, body),
  });
}

/** Stores a credit through the callback, which is far quicker than parsing a statement. */
export async function receiveCredit(server: TestServer, line: StatementLine) {
  const { bankReference = createBankReference() } = line;
  await sendGatewayCallback(server, buildGatewayCallback(server, { ...line, bankReference }));
  const [reviewCredit] = await searchCredits(server, bankReference);
  return { ...reviewCredit, bankReference };
}
