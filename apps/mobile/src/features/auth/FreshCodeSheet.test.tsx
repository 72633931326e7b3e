import { createUser } from '@chit/test/factories/users.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { enterReceivedCode } from '@chit/test/native/sign-in-steps.ts';
import { pressButton } from '@chit/test/native/user-actions.ts';
import { screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '../../api';
import { FreshCodeSheet } from './FreshCodeSheet';

async function openSheet(props) {
  const server = await startTestServer();
  const user = await createUser(server);
  const TestScreen = () => <FreshCodeSheet title="Change" confirmLabel="Confirm" {...props} />;
  await renderApp({ server, user, TestScreen });
  return { server, user };
}

test("passes the code sent to the user's number to redeemCode", async () => {
  const redeemCode = jest.fn();
  const { server, user } = await openSheet({ redeemCode });

  await enterReceivedCode(server, user.phone);
  await pressButton('Confirm');

  const expectedCode = server.codeSender.getLastCode(user.phone);
  await waitFor(() => expect(redeemCode.mock.calls).toEqual([[expectedCode]]));
});

test('shows the error of redeemCode', async () => {
  const error = new ApiError(409, { code: 'ALREADY_HANDLED', message: '' });
  const { server, user } = await openSheet({ redeemCode: () => Promise.reject(error) });

  await enterReceivedCode(server, user.phone);
  await pressButton('Confirm');

  expect(await screen.findByText(t('errors.ALREADY_HANDLED'))).toBeOnTheScreen();
});

test("sends the code only through the recipient's sendCode", async () => {
  const sendCode = jest.fn().mockResolvedValue({ resendAfterSeconds: 30 });

  const { server } = await openSheet({ recipient: { phone: '+919876543210', sendCode } });
  await screen.findByText(/Resend code in/);

  expect(sendCode).toHaveBeenCalledTimes(1);
  expect(server.codeSender.messages).toEqual([]);
});
