import { createOpenGroup } from '../factories/groups.ts';
import { addMember } from '../factories/running-groups.ts';
import { getDefaultOperator } from '../factories/users.ts';
import { advanceClocks } from './steps/clock-steps.ts';
import { openOperatorHome, startGroup } from './steps/group-steps.ts';
import { approveKyc, confirmPayment, scheduleAuction } from './steps/queue-steps.ts';
import { signUp } from './steps/sign-in-steps.ts';
import {
  addBankAccount,
  enterAuctionRoom,
  joinGroup,
  placeBid,
  receiveTicket,
  submitKyc,
} from './steps/subscriber-steps.ts';
import { expect, test } from './support/fixtures.ts';

const SUBSCRIBER = { name: 'Zubaida Menon', phone: '+919876543210' };

async function createGroupWithOneVacancy(server) {
  const group = await createOpenGroup(server, {
    chitValuePaise: 5_00_000_00,
    memberCount: 5,
    startDate: '2027-01-10',
  });
  for (let ticketNumber = 1; ticketNumber < 5; ticketNumber += 1) await addMember(server, group.id);
  return group;
}

test('a new number goes from sign-in to a winning bid', async ({ server, openApp }) => {
  const group = await createGroupWithOneVacancy(server);
  const subscriberApp = await openApp();
  const operatorApp = await openApp({ user: await getDefaultOperator(server) });
  const apps = [subscriberApp, operatorApp];
  await openOperatorHome(operatorApp);

  await test.step('sign up and pass KYC', async () => {
    await signUp(subscriberApp, server, SUBSCRIBER);
    await submitKyc(subscriberApp);
    await addBankAccount(subscriberApp);
    await approveKyc(operatorApp, SUBSCRIBER);
  });

  await test.step('buy the last ticket', async () => {
    await joinGroup(subscriberApp, group);
    await confirmPayment(operatorApp, SUBSCRIBER, '700944182635');
    await receiveTicket(subscriberApp, { ticketNumber: 5 });
  });

  await test.step('bid in the first auction', async () => {
    await startGroup(operatorApp, group);
    await scheduleAuction(operatorApp, group);
    await enterAuctionRoom(subscriberApp, group);
    await advanceClocks(server, apps, '2027-01-10T18:00+05:30');
    await placeBid(subscriberApp, '75,000');
    await advanceClocks(server, apps, '2027-01-10T18:05+05:30');
  });

  const { page, t } = subscriberApp;
  const resultTitle = t('auctionRoom.result.ownWin', { ticketNumber: 5 });
  await expect(page.getByRole('heading', { name: resultTitle })).toBeVisible();
  await expect(page.getByText('₹4,20,500', { exact: true })).toBeVisible();
});
