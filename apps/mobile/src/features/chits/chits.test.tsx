import { createCancelledChit, createThirdMonthGroup } from '@chit/test/factories/chits.ts';
import { createPendingPayment } from '@chit/test/factories/payments.ts';
import { createGroupWithNotice, createRefund } from '@chit/test/factories/prizes.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { pressButton, pressText, selectTab } from '@chit/test/native/user-actions.ts';
import { screen } from '@testing-library/react-native';

async function openChitDetail() {
  const server = await startTestServer();
  const { member } = await createThirdMonthGroup(server);
  await renderApp({ server, user: member, path: '/chits' });
  await pressText('Instalment 3 of 50');
}

test("opens a payment's receipt", async () => {
  await openChitDetail();

  await pressText('Month 2 · 9 Dec');

  expect(await screen.findByText(t('payments.receipt.share'))).toBeOnTheScreen();
});

test("shows an earlier month's discount and dividend under the chart", async () => {
  await openChitDetail();
  await selectTab(t('chits.tabs.plan'));

  await pressButton(t('chits.chart.previous'));

  expect(screen.getByText('Ticket 3 won ₹4,25,000')).toBeOnTheScreen();
  expect(screen.getByText('₹1,000')).toBeOnTheScreen();
});

test('shows what she paid into a cancelled chit and what was refunded', async () => {
  const server = await startTestServer();
  const member = await createCancelledChit(server);
  await createRefund(server, member.membershipId);

  await renderApp({ server, user: member, path: '/chits' });

  expect(await screen.findByText('Refunded')).toBeOnTheScreen();
  expect(screen.getAllByText('₹1,00,000')).toHaveLength(2);
});

test('does not call a refunded chit refundable', async () => {
  const server = await startTestServer();
  const member = await createCancelledChit(server);
  await createRefund(server, member.membershipId);

  await renderApp({ server, user: member, path: `/chits/${member.membershipId}` });

  await screen.findByText(t('refunds.voucher'));
  expect(screen.queryByText(t('chits.notices.Cancelled'))).not.toBeOnTheScreen();
});

test.each(['/chits', '/chits/:membershipId'])(
  "stops asking on %s for a removal notice's amount once she has sent it",
  async (pathPattern) => {
    const server = await startTestServer();
    const { member } = await createGroupWithNotice(server);
    const path = pathPattern.replace(':membershipId', member.membershipId);
    await renderApp({ server, user: member, path });
    await screen.findByText(/Pay all that is overdue/);

    await createPendingPayment(server, member);

    expect(await screen.findByText(t('chits.notices.removalPending'))).toBeOnTheScreen();
    expect(screen.queryByText(/Pay all that is overdue/)).not.toBeOnTheScreen();
  },
);
