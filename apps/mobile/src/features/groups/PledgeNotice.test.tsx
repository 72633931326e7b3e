import { createPledgedTicket } from '@chit/test/factories/service-requests.ts';
import { getDefaultOperator } from '@chit/test/factories/users.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { confirmSheet, pressButton } from '@chit/test/native/user-actions.ts';
import { screen } from '@testing-library/react-native';

test("releases a pledge from the operator's page of the ticket", async () => {
  const server = await startTestServer();
  const { member } = await createPledgedTicket(server);
  const user = await getDefaultOperator(server);
  await renderApp({ server, user, path: `/operator/memberships/${member.membershipId}` });

  await pressButton(t('groups.ticket.releasePledge'));
  await confirmSheet();

  expect(await screen.findByText(t('serviceRequests.outcomes.PledgeRelease'))).toBeOnTheScreen();
});
