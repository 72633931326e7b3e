import { createThirdMonthGroup } from '@chit/test/factories/chits.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { pressButton } from '@chit/test/native/user-actions.ts';
import { fireEvent, screen } from '@testing-library/react-native';

async function openChitDetail() {
  const server = await startTestServer();
  const { member } = await createThirdMonthGroup(server);
  await renderApp({ server, user: member, path: '/chits' });
  await fireEvent.press(await screen.findByText('Instalment 3 of 50'));
}

test("opens a payment's receipt", async () => {
  await openChitDetail();

  await fireEvent.press(await screen.findByText('Month 2 · 9 Dec'));

  expect(await screen.findByText(t('payments.receipt.share'))).toBeOnTheScreen();
});

test("shows an earlier month's discount and dividend under the chart", async () => {
  await openChitDetail();
  await fireEvent.press(await screen.findByRole('tab', { name: t('chits.tabs.plan') }));

  await pressButton(t('chits.chart.previous'));

  expect(screen.getByText('Ticket 3 won ₹4,25,000')).toBeOnTheScreen();
  expect(screen.getByText('₹1,000')).toBeOnTheScreen();
});
