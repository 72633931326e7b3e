import { createGroupWithDues } from '../factories/payments.ts';
import { createFakeDevice } from '../fakes/fake-device.ts';
import { renderApp, startTestServer, t } from './render-app.tsx';
import { confirmSheet, pressButton } from './user-actions.ts';

/** `member` owes ₹8,500. */
export async function openPayScreen(deviceState = {}) {
  const server = await startTestServer();
  const { member } = await createGroupWithDues(server);
  const device = createFakeDevice(deviceState);
  await renderApp({ server, user: member, device, path: `/chits/${member.membershipId}/pay` });
  return { server, member, device };
}

export async function payByUpi() {
  await pressButton(t('payments.checkout.payByUpi'));
  await confirmSheet();
}
