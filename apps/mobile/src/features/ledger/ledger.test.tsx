import { createGroupWithDues } from '@chit/test/factories/payments.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { pressButton, pressText, selectOption } from '@chit/test/native/user-actions.ts';
import { screen } from '@testing-library/react-native';

async function openLedger() {
  const server = await startTestServer();
  const { member } = await createGroupWithDues(server);
  await renderApp({ server, user: member, path: '/ledger' });
  await screen.findByText('Suvarna · Month 1');
}

test('shows the total paid above the entries', async () => {
  await openLedger();

  const label = await screen.findByText(t('chits.totalPaid'));

  expect(label.parent).toHaveTextContent(/₹10,000$/);
});

test('filters by type', async () => {
  await openLedger();

  await pressButton(t('ledger.type'));
  await selectOption('Dividend');

  expect(await screen.findByText('Suvarna · From month 1')).toBeOnTheScreen();
  expect(screen.queryByText('Suvarna · Month 1')).not.toBeOnTheScreen();
});

test('leads from an entry to its receipt', async () => {
  await openLedger();

  await pressText('Suvarna · Month 1');
  await pressButton(t('payments.receipt.view'));

  expect(await screen.findByText(t('payments.receipt.share'))).toBeOnTheScreen();
});

test('opens the statement as a PDF', async () => {
  await openLedger();

  await pressButton(t('ledger.statement.action'));

  expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
});
