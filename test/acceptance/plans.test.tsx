import { screen } from '@testing-library/react-native';

import { createOpenGroup } from '../factories/groups.ts';
import { createSubscriber, createUser } from '../factories/users.ts';
import { renderApp, startTestServer } from '../native/render-app.tsx';
import { pressText } from '../native/user-actions.ts';

test('check 2: with KYC Submitted, Plan detail disables Join with "Complete KYC"', async () => {
  const server = await startTestServer();
  await createOpenGroup(server, { planName: 'Suvarna' });
  const user = await createUser(server, { kycState: 'Submitted' });
  await renderApp({ server, user, path: '/explore' });

  await pressText('Suvarna');

  expect(await screen.findByRole('button', { name: 'Join' })).toBeDisabled();
  expect(screen.getByText('Complete KYC')).toBeOnTheScreen();
});

test('check 4: Plan detail of ₹5 lakh and 50 members shows an instalment of ₹10,000', async () => {
  const server = await startTestServer();
  const group = await createOpenGroup(server, { chitValuePaise: 5_00_000_00, memberCount: 50 });

  await renderApp({ server, user: await createSubscriber(server), path: `/plans/${group.id}` });

  const instalmentLabel = await screen.findByText('Monthly, up to');
  expect(instalmentLabel.parent).toHaveTextContent('Monthly, up to₹10,000');
});
