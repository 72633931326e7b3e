import { createGroupWithDues } from '@chit/test/factories/payments.ts';
import { createOperator, createSubscriber } from '@chit/test/factories/users.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { fillField, pressButton } from '@chit/test/native/user-actions.ts';
import { screen, waitFor } from '@testing-library/react-native';

test('narrows the list to the holder of a typed ticket', async () => {
  const server = await startTestServer();
  const { member } = await createGroupWithDues(server, { code: 'SV-12' });
  await renderApp({ server, user: await createOperator(server), path: '/operator/subscribers' });

  await fillField(t('subscribers.search'), 'sv-12 1');

  await waitFor(() => expect(screen.getAllByText(/^\+91/)).toHaveLength(1));
  expect(screen.getByText(member.name)).toBeOnTheScreen();
});

test.each([
  [t('ui.actions.call'), 'tel:+919876543210'],
  ['WhatsApp', 'https://wa.me/919876543210'],
])("%s on a subscriber's page opens %s", async (buttonName, expectedUrl) => {
  const server = await startTestServer();
  const { userId } = await createSubscriber(server, { phone: '+919876543210' });
  const user = await createOperator(server);
  const { device } = await renderApp({ server, user, path: `/operator/subscribers/${userId}` });

  await pressButton(buttonName);

  await waitFor(() => expect(device.state.openedUrls).toEqual([expectedUrl]));
});
