import { createThirdMonthGroup } from '@chit/test/factories/chits.ts';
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
