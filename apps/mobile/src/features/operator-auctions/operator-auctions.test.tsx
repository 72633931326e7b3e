import { toInstant } from '@chit/domain';
import {
  createLiveAuction,
  openAuction,
  readRoom,
  scheduleAuction,
  submitBid,
} from '@chit/test/factories/auctions.ts';
import { createRunningGroup } from '@chit/test/factories/running-groups.ts';
import { getDefaultOperator } from '@chit/test/factories/users.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { uploadPdf } from '@chit/test/native/upload-steps.ts';
import { confirmSheet, fillField, pressText } from '@chit/test/native/user-actions.ts';
import { fireEvent, screen } from '@testing-library/react-native';

async function setUpGroup() {
  const server = await startTestServer();
  const group = await createRunningGroup(server, { code: 'SV-12', vacantCount: 3 });
  const user = await getDefaultOperator(server);
  return {
    server,
    group,
    user,
    openMonitor: () => renderApp({ server, user, path: '/operator/auctions' }),
  };
}

async function submitAndConfirm() {
  await pressText(t('ui.actions.continue'));
  await confirmSheet();
}

test('shows a room that opens, and its bids, without a refresh', async () => {
  const { server, group, openMonitor } = await setUpGroup();
  await openMonitor();
  await screen.findByText('No auctions coming up');

  const auction = await createLiveAuction(server, group);
  await screen.findByText('No bids yet');
  await submitBid(group.members[0], auction, 74_500_00);

  expect(await screen.findByText('₹74,500')).toBeOnTheScreen();
});

test("schedules a group's whole calendar", async () => {
  const { openMonitor } = await setUpGroup();
  await openMonitor();

  await pressText('1 running group has no auction date');
  await pressText('SV-12 · Suvarna');
  await pressText('All 4 remaining auctions');
  await submitAndConfirm();

  expect(await screen.findByText('4 auctions scheduled')).toBeOnTheScreen();
  expect(await screen.findByText('Nothing to schedule')).toBeOnTheScreen();
});

test('moves on to the next month when another operator schedules this one first', async () => {
  const { server, group, openMonitor } = await setUpGroup();
  await openMonitor();
  await pressText('1 running group has no auction date');
  await pressText('SV-12 · Suvarna');
  await screen.findByText('Only month 1');

  await scheduleAuction(server, group);

  expect(await screen.findByText(t('errors.ALREADY_HANDLED'))).toBeOnTheScreen();
  expect(screen.getByText('Only month 2')).toBeOnTheScreen();
});

test('reschedules an auction with a reason', async () => {
  const { server, group, openMonitor } = await setUpGroup();
  await scheduleAuction(server, group);
  await openMonitor();

  await pressText('Change date');
  await fillField('New date', '16012027');
  await pressText('Public holiday');
  await submitAndConfirm();

  expect(await screen.findByText(/^Saturday 16.Jan, 6:00.pm$/)).toBeOnTheScreen();
});

test("offers a new date for a suspended month that is not the group's next", async () => {
  const { server, group, user } = await setUpGroup();
  await scheduleAuction(server, group);
  const startsAt = toInstant('2027-02-10', '18:00');
  await openAuction(server, await scheduleAuction(server, group, { monthNumber: 2, startsAt }));
  await renderApp({ server, user, path: `/operator/groups/${group.id}/schedule` });
  await screen.findByText('Needs a new date');

  await fireEvent.press(screen.getAllByRole('button', { name: 'Change date' }).at(-1));

  expect(await screen.findByText(/month 2 of 5$/)).toBeOnTheScreen();
});

async function fillAdvanceBid(device, member) {
  await pressText('Advance bid');
  await pressText(t('ui.actions.choose'));
  await pressText(new RegExp(`· ${member.name}$`));
  await fillField('Maximum discount', '60,000');
  await uploadPdf(device);
}

test('enters an advance bid on written authority', async () => {
  const { server, group, openMonitor } = await setUpGroup();
  const auction = await scheduleAuction(server, group);
  const { device } = await openMonitor();

  await fillAdvanceBid(device, group.members[1]);
  await submitAndConfirm();

  await screen.findByText('Advance bid entered');
  const { advanceBid } = await readRoom(group.members[1], auction);
  expect(advanceBid).toMatchObject({ maximumDiscountPaise: 60_000_00, isEnteredByOperator: true });
});

test('names the auction in the confirmation of an advance bid', async () => {
  const { server, group, openMonitor } = await setUpGroup();
  await scheduleAuction(server, group);
  const { device } = await openMonitor();

  await fillAdvanceBid(device, group.members[1]);
  await pressText(t('ui.actions.continue'));

  const auctionName = t('auctions.groupMonth', { groupCode: 'SV-12', monthNumber: 1 });
  expect(await screen.findByText(auctionName)).toBeOnTheScreen();
});
