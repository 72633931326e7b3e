import { screen } from '@testing-library/react-native';

import { createKycSubmission } from '../factories/identity.ts';
import { createOperator, createUser } from '../factories/users.ts';
import { renderApp, startTestServer } from '../native/render-app.tsx';

test("check 3: the subscriber's badge turns Verified within 10 s of the operator's approval", async () => {
  const server = await startTestServer();
  const operator = await createOperator(server);
  const user = await createUser(server);
  const submission = await createKycSubmission(server, user);
  await renderApp({ server, user });
  await screen.findByText('KYC Submitted');

  await operator.api.post(`/operator/kyc/${submission.id}/approve`);

  expect(await screen.findByText('KYC Verified', {}, { timeout: 10_000 })).toBeOnTheScreen();
});
