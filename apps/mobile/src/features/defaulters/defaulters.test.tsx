import { getTranslator } from '@chit/locales';
import { updateMembership } from '@chit/test/factories/groups.ts';
import { createPendingPayment } from '@chit/test/factories/payments.ts';
import {
  createAcceptedSurety,
  createExpiredNotice,
  createGroupWithDefaulter,
  GUARANTORS,
} from '@chit/test/factories/prizes.ts';
import { createOperator, createSubscriber } from '@chit/test/factories/users.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { confirmSheet, fillField, pressButton, pressText } from '@chit/test/native/user-actions.ts';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

async function renderDefaulter(server, { membershipId }) {
  const path = `/operator/defaulters/${membershipId}`;
  return renderApp({ server, user: await createOperator(server), path });
}

async function openRemovalSheet() {
  const server = await startTestServer();
  const { member } = await createGroupWithDefaulter(server, { memberCount: 4, vacantCount: 0 });
  await createExpiredNotice(server, member.membershipId);
  await renderDefaulter(server, member);
  await pressButton(t('ui.actions.remove'));
  return { member };
}

test('sends a notice to a defaulter from the list', async () => {
  const server = await startTestServer();
  const { member } = await createGroupWithDefaulter(server);
  await renderApp({ server, user: await createOperator(server), path: '/operator/defaulters' });

  await pressText(member.name);
  await pressButton(t('defaulters.notice.send'));
  await confirmSheet();

  const removalNoticeAt = server.clock.getTime().toISOString();
  expect(
    await screen.findByText(t('defaulters.notice.sentOn', { removalNoticeAt })),
  ).toBeOnTheScreen();
});

test('shows the age of an overdue instalment', async () => {
  const server = await startTestServer();
  const { member } = await createGroupWithDefaulter(server, { ageDays: 10 });

  await renderDefaulter(server, member);

  expect(await screen.findByText('10 days late')).toBeOnTheScreen();
});

test('removes a defaulter with a lowered fee', async () => {
  const { member } = await openRemovalSheet();

  await fillField(t('refunds.removalFee'), '1,000');
  await confirmSheet();

  await screen.findByRole('button', { name: t('explore.vacancies.title') });
  const { data } = await member.api.get(`/refund-sources/${member.membershipId}`);
  expect(data.feePaise).toBe(1_000_00);
});

test("offers a removed defaulter's ticket as vacant", async () => {
  await openRemovalSheet();
  await confirmSheet();

  await pressButton(t('explore.vacancies.title'));

  expect(await screen.findByText(t('explore.ticketsLeft', { count: 1 }))).toBeOnTheScreen();
});

test('disables removal while a payment is pending', async () => {
  const server = await startTestServer();
  const { member } = await createGroupWithDefaulter(server);
  await createExpiredNotice(server, member.membershipId);
  await createPendingPayment(server, member);

  await renderDefaulter(server, member);

  expect(await screen.findByRole('button', { name: t('ui.actions.remove') })).toBeDisabled();
});

test('tells a defaulter that her notice has ended', async () => {
  const server = await startTestServer();
  const { member } = await createGroupWithDefaulter(server);
  await createExpiredNotice(server, member.membershipId);

  await renderApp({ server, user: member, path: `/chits/${member.membershipId}` });

  expect(await screen.findByText(/^Your notice ended on 16 Jan 2027/)).toBeOnTheScreen();
});

test('closes the notice sheet when another operator sends the notice first', async () => {
  const server = await startTestServer();
  const { member } = await createGroupWithDefaulter(server);
  const otherOperator = await createOperator(server);
  await renderDefaulter(server, member);
  await pressButton(t('defaulters.notice.send'));

  await otherOperator.api.post(`/operator/defaulters/${member.membershipId}/notice`);

  expect(await screen.findByText(t('errors.ALREADY_HANDLED'))).toBeOnTheScreen();
  expect(screen.queryByTestId('confirm-sheet-button')).not.toBeOnTheScreen();
});

test("writes the WhatsApp reminder in the subscriber's language", async () => {
  const server = await startTestServer();
  const subscribers = [await createSubscriber(server, { name: 'Meena', language: 'ta' })];
  const { member } = await createGroupWithDefaulter(server, { code: 'SV-12', subscribers });
  const { device } = await renderDefaulter(server, member);

  await pressButton('WhatsApp');

  const details = {
    userName: 'Meena',
    groupCode: 'SV-12',
    ticketNumber: 1,
    overduePaise: 8_500_00,
  };
  const message = getTranslator('ta')('defaulters.reminder', details);
  await waitFor(() => expect(device.state.openedUrls[0]).toContain(encodeURIComponent(message)));
});

test("opens the counter for a prized defaulter's guarantor", async () => {
  const server = await startTestServer();
  const { group } = await createGroupWithDefaulter(server);
  await createAcceptedSurety(server, group.members[1]);
  await renderDefaulter(server, group.members[1]);

  await fireEvent.press((await screen.findAllByText(t('defaulters.guarantorPayment')))[0]);

  expect(await screen.findByDisplayValue(GUARANTORS[0].name)).toBeOnTheScreen();
});

test("leads from a pledged defaulter to the release of her ticket's pledge", async () => {
  const server = await startTestServer();
  const { member } = await createGroupWithDefaulter(server);
  await updateMembership(server, member.membershipId, { isPledged: true });
  await renderDefaulter(server, member);

  await pressText(t('errors.REMOVAL_OF_PLEDGED_TICKET'));

  expect(await screen.findByText(t('groups.ticket.releasePledge'))).toBeOnTheScreen();
});
