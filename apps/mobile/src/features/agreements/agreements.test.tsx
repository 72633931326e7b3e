import { createOpenGroup } from '@chit/test/factories/groups.ts';
import { addMember } from '@chit/test/factories/running-groups.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { enterReceivedCode } from '@chit/test/native/sign-in-steps.ts';
import { fillField, pressButton, toggleCheckbox } from '@chit/test/native/user-actions.ts';
import { screen } from '@testing-library/react-native';

async function fillAgreementForm() {
  const server = await startTestServer();
  const user = await addMember(server, (await createOpenGroup(server)).id);
  const { device } = await renderApp({
    server,
    user,
    path: `/chits/${user.membershipId}/agreement`,
  });
  await fillField(t('agreements.form.address'), '14, Usman Road\nChennai 600017');
  await fillField(t('agreements.form.nomineeName'), 'கார்த்திக்');
  await fillField(t('agreements.form.nomineeRelationship'), 'Son');
  await toggleCheckbox();
  return { server, user, device };
}

test('signs with her address, a nominee and a fresh code', async () => {
  const { server, user } = await fillAgreementForm();

  await pressButton(t('agreements.form.submit'));
  await enterReceivedCode(server, user.phone);
  await pressButton(t('agreements.confirmation.action'));

  expect(await screen.findByText(t('agreements.signed.title'))).toBeOnTheScreen();
});

test('asks for her consent again when the text changes while she reads', async () => {
  const { server, device } = await fillAgreementForm();
  device.setForeground(false);
  await server.database.updateTable('companySettings').set({ payoutPeriodDays: 30 }).execute();
  device.setForeground(true);

  await pressButton(t('agreements.showNewText'));

  expect(screen.getByText(/within 30 days/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox')).not.toBeChecked();
});
