import { runEntryPoint } from '../production/server-process.ts';
import { advanceClocks } from './steps/clock-steps.ts';
import {
  closeGroup,
  openGroup,
  openOperatorHome,
  recordCounterPayment,
  startGroup,
  uploadCommencementCertificate,
} from './steps/group-steps.ts';
import {
  acceptSurety,
  approveKyc,
  confirmPayment,
  recordPayout,
  scheduleAuction,
  verifyBankAccount,
} from './steps/queue-steps.ts';
import {
  addBranch,
  addSecondOperator,
  createGroup,
  createPlan,
  saveCompany,
} from './steps/setup-steps.ts';
import { signUp } from './steps/sign-in-steps.ts';
import {
  addBankAccount,
  enterAuctionRoom,
  giveSurety,
  joinGroup,
  placeBid,
  receiveTicket,
  submitKyc,
} from './steps/subscriber-steps.ts';
import { expect, test } from './support/fixtures.ts';

const OPERATOR = { name: 'Ravi Shankar', phone: '+919444011111' };
const SUBSCRIBER = { name: 'Zubaida Menon', phone: '+919876543210' };
/** The text that the operator types into the forms. */
const GROUP = {
  branchName: 'Adyar',
  planName: 'Suvarna',
  chitValue: '2,00,000',
  memberCount: '2',
  code: 'SV-01',
  startDate: '10/01/2027',
  foremanMonthNumber: '2',
};

async function runOperatorCreate(server, { phone }) {
  const environment = { DATABASE_URL: server.context.databaseUrl };
  const { exitCode, stderr } = await runEntryPoint('cli/create-operator.ts', environment, [phone]);
  expect(exitCode, stderr).toBe(0);
}

test('a two-ticket group goes from an empty database to Closed', async ({ server, openApp }) => {
  test.slow();
  const operatorApp = await openApp();
  const subscriberApp = await openApp();
  const apps = [operatorApp, subscriberApp];
  const { page, t } = operatorApp;
  const foreman = { name: t('payments.foreman') };

  await test.step('set up the company and open a group', async () => {
    await runOperatorCreate(server, OPERATOR);
    await signUp(operatorApp, server, OPERATOR);
    await openOperatorHome(operatorApp);
    await saveCompany(operatorApp);
    await addBranch(operatorApp, GROUP);
    await addSecondOperator(operatorApp);
    await createPlan(operatorApp, GROUP);
    await createGroup(operatorApp, GROUP);
    await openGroup(operatorApp, GROUP);
  });

  await test.step('enrol the subscriber and start the group', async () => {
    await signUp(subscriberApp, server, SUBSCRIBER);
    await submitKyc(subscriberApp);
    await addBankAccount(subscriberApp);
    await approveKyc(operatorApp, SUBSCRIBER);
    await joinGroup(subscriberApp, GROUP);
    await confirmPayment(operatorApp, SUBSCRIBER, '700944182635');
    await receiveTicket(subscriberApp, { ticketNumber: 2 });
    await recordCounterPayment(operatorApp, GROUP, foreman);
    await uploadCommencementCertificate(operatorApp, GROUP);
    await startGroup(operatorApp, GROUP);
  });

  await test.step('auction month 1 and pay the subscriber', async () => {
    await scheduleAuction(operatorApp, GROUP);
    await enterAuctionRoom(subscriberApp, GROUP);
    await advanceClocks(server, apps, '2027-01-10T18:00+05:30');
    await placeBid(subscriberApp, '30,000');
    await advanceClocks(server, apps, '2027-01-10T18:05+05:30');
    await giveSurety(subscriberApp);
    await acceptSurety(operatorApp, SUBSCRIBER);
    await verifyBankAccount(operatorApp, SUBSCRIBER);
    await recordPayout(operatorApp, SUBSCRIBER, '701018220417');
  });

  await test.step('collect month 2 and pay the foreman', async () => {
    await advanceClocks(server, apps, '2027-02-10T10:00+05:30');
    await recordCounterPayment(operatorApp, GROUP, SUBSCRIBER);
    await recordCounterPayment(operatorApp, GROUP, foreman);
    await recordPayout(operatorApp, foreman, '704110305528');
  });

  await closeGroup(operatorApp, GROUP);

  await expect(
    page.getByText(t('groups.closedOn', { endedAt: server.clock.getTime() })),
  ).toBeVisible();
  // The value, less the discount of ₹30,000 and 18% GST on the commission of ₹10,000.
  await expect(
    subscriberApp.page.getByText('₹1,68,200', { exact: true }).filter({ visible: true }),
  ).toBeVisible();
});
