import {
  buildStatement,
  createClaimedPayment,
  importStatement,
  searchCredits,
} from '@chit/test/factories/bank-credits.ts';
import { createGroupWithDues } from '@chit/test/factories/payments.ts';
import { createOperator } from '@chit/test/factories/users.ts';
import { failRequests } from '@chit/test/native/fail-requests.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import {
  confirmSheet,
  fillField,
  pressButton,
  pressText,
  selectTab,
} from '@chit/test/native/user-actions.ts';
import { screen } from '@testing-library/react-native';

async function pickStatement(server, content: string) {
  const user = await createOperator(server);
  const { device } = await renderApp({ server, user, path: '/operator/statement-import' });
  device.state.nextPickedFile = { name: 'january.csv', mimeType: 'text/csv', content };
  await pressButton(t('bankCredits.upload.choose'));
}

async function openReviewList(server, narration: string) {
  await importStatement(server, [{ text: narration, amountPaise: 8_500_00 }]);
  await renderApp({ server, user: await createOperator(server), path: '/operator/bank-credits' });
}

test('imports a picked statement through its preview and progress to the result', async () => {
  const server = await startTestServer();
  const { member } = await createGroupWithDues(server);
  const { payment, line } = await createClaimedPayment(server, member);

  await pickStatement(server, buildStatement([line]));
  await screen.findByText(member.name);
  await pressButton(t('bankCredits.preview.action'));
  await confirmSheet();
  await screen.findByText(t('bankCredits.progress.count', { processedCount: 0, creditCount: 1 }));
  await server.runDueJobs();

  expect(await screen.findByText(t('bankCredits.result.title'))).toBeOnTheScreen();
  expect((await member.api.get(`/payments/${payment.id}`)).data.state).toBe('Confirmed');
});

test('shows no tab for a statement whose rows all have one outcome', async () => {
  const statement = buildStatement([{ text: 'INTEREST', amountPaise: 120_00 }]);

  await pickStatement(await startTestServer(), statement);

  expect(await screen.findByText('INTEREST')).toBeOnTheScreen();
  expect(
    screen.queryByRole('tab', { name: t('bankCredits.outcome.Review') }),
  ).not.toBeOnTheScreen();
});

test('heads the preview of a one-day statement with that date alone', async () => {
  const statement = buildStatement([{ date: '08/01/2027', amountPaise: 120_00 }]);

  await pickStatement(await startTestServer(), statement);

  expect(await screen.findByText('8 Jan 2027')).toBeOnTheScreen();
});

test("leads from an import's unreadable rows to the file picker", async () => {
  const server = await startTestServer();
  const { id } = await importStatement(server, [
    { amountPaise: 120_00 },
    { date: '32/01/2027', amountPaise: 120_00 },
  ]);
  const path = `/operator/statement-import/${id}/unreadable-rows`;
  await renderApp({ server, user: await createOperator(server), path });

  await pressButton(t('bankCredits.upload.chooseAnother'));

  expect(await screen.findByText(t('bankCredits.upload.heading'))).toBeOnTheScreen();
});

test('says that the picked file is a PDF', async () => {
  await pickStatement(await startTestServer(), '%PDF-1.7');

  expect(await screen.findByText(t('errors.SPREADSHEET_IS_PDF'))).toBeOnTheScreen();
});

test('assigns a credit to a ticket found by search', async () => {
  const server = await startTestServer();
  const { member } = await createGroupWithDues(server);
  await openReviewList(server, 'CASH DEPOSIT');

  await pressButton(t('bankCredits.assign.title'));
  await fillField(t('operatorPayments.counter.search'), member.phone);
  await pressText(member.name);
  await confirmSheet();

  expect(await screen.findByText(t('bankCredits.list.emptyTitle'))).toBeOnTheScreen();
  expect(await searchCredits(server, 'CASH', 'Matched')).toMatchObject([
    { payment: { userName: member.name } },
  ]);
});

test('assigns a credit again after a lost response and a reversal', async () => {
  const { restoreRequests } = failRequests('/assign', 'response');
  const server = await startTestServer();
  const { member } = await createGroupWithDues(server);
  const assignLabel = `${t('bankCredits.assign.action')}: ${member.name}`;
  await openReviewList(server, `${member.name} ${member.phone.slice(3)}`);
  await pressButton(assignLabel);
  await confirmSheet();
  await screen.findByText(t('ui.outcomeUnknown'));
  await screen.findByText(t('bankCredits.list.emptyTitle'));
  await pressButton(t('ui.actions.cancel'));
  const [{ payment }] = await searchCredits(server, member.name, 'Matched');
  const { api } = await createOperator(server);
  await api.post(`/operator/payments/${payment.id}/reverse`, { reason: 'Wrong payer' });
  restoreRequests();

  await pressButton(assignLabel);
  await confirmSheet();

  await screen.findByText(t('bankCredits.assign.done'));
  expect(await searchCredits(server, member.name, 'Matched')).toHaveLength(1);
});

test('undoes an ignore', async () => {
  const server = await startTestServer();
  await openReviewList(server, 'INTEREST');
  await pressButton(t('bankCredits.list.ignore'));
  await screen.findByText(t('bankCredits.list.emptyTitle'));

  await selectTab(t('bankCredits.outcome.Ignored'));
  await pressButton(t('bankCredits.list.restore'));

  expect(await screen.findByText(t('bankCredits.list.restored'))).toBeOnTheScreen();
  expect(await searchCredits(server, 'INTEREST')).toHaveLength(1);
});
