import { screen, waitFor } from '@testing-library/react-native';

import {
  createGroupWithDues,
  createPendingPayment,
  listPaymentEntries,
} from '../factories/payments.ts';
import { createOperator } from '../factories/users.ts';
import { renderApp, startTestServer, t } from '../native/render-app.tsx';
import { confirmSheet, fillField, pressButton, pressText } from '../native/user-actions.ts';

test("check 10: an operator's confirmation pays the instalment, adds a ledger entry and gives a receipt", async () => {
  const server = await startTestServer();
  const { member } = await createGroupWithDues(server);
  const payment = await createPendingPayment(server, member);
  await renderApp({ server, user: await createOperator(server), path: '/operator/payments' });

  await pressText(member.name);
  await pressButton(t('operatorPayments.confirm.action'));
  await fillField(t('payments.fields.bankReference'), '7009 4418 2635');
  await confirmSheet();
  await screen.findByText(t('operatorPayments.confirm.done'));

  const instalment = await server.database
    .selectFrom('instalments')
    .select(['paidPaise', 'outstandingPaise'])
    .where('membershipId', '=', member.membershipId)
    .where('monthNumber', '=', 2)
    .executeTakeFirst();
  expect(instalment).toEqual({ paidPaise: 8_500_00, outstandingPaise: 0 });
  expect(await listPaymentEntries(server, payment.id)).toEqual([
    { accountType: 'Membership', type: 'Instalment', amountPaise: 8_500_00 },
    { accountType: 'Cash', type: 'Instalment', amountPaise: -8_500_00 },
  ]);

  const { device } = await renderApp({ server, user: member, path: `/payments/${payment.id}` });
  await pressButton(t('payments.receipt.share'));
  await waitFor(() =>
    expect(device.state.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]),
  );
});
