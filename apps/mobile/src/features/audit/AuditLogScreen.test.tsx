import { setUpCompany } from '@chit/test/factories/company.ts';
import { createTestPlan } from '@chit/test/factories/draft-groups.ts';
import { getDefaultOperator } from '@chit/test/factories/users.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { pressButton, pressText } from '@chit/test/native/user-actions.ts';
import { screen, waitFor } from '@testing-library/react-native';

test('narrows the log to a topic', async () => {
  const server = await startTestServer();
  await setUpCompany(server);
  await createTestPlan(server);
  await renderApp({ server, user: await getDefaultOperator(server), path: '/operator/audit-log' });
  await screen.findByText('Added the T. Nagar branch');

  await pressButton(t('records.audit.topic'));
  await pressText(t('records.audit.topics.Groups'));

  await waitFor(() =>
    expect(screen.queryByText('Added the T. Nagar branch')).not.toBeOnTheScreen(),
  );
  expect(screen.getByText('Created the plan Suvarna')).toBeOnTheScreen();
});
