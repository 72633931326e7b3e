import { screen, waitFor } from '@testing-library/react-native';

import { getSamplePdf } from '../factories/files.ts';
import { createGroupWithDues } from '../factories/payments.ts';
import { createOperator, createPhoneNumber } from '../factories/users.ts';
import { renderApp, startTestServer } from '../native/render-app.tsx';
import { signIn, submitProfile } from '../native/sign-in-steps.ts';
import { pressButton, selectTab } from '../native/user-actions.ts';
import { waitUntilPersisted } from '../native/wait-until-persisted.ts';

test('check 1: a new number reaches a Dashboard with "No chits yet" and KYC "Not started"', async () => {
  const server = await startTestServer();
  await renderApp({ server });

  await signIn(server, createPhoneNumber());
  await submitProfile({ name: 'Lakshmi Raman', dateOfBirth: '14031972' });

  expect(await screen.findByText('No chits yet')).toBeOnTheScreen();
  expect(screen.getByText('KYC Not started')).toBeOnTheScreen();
});

test('check 11: in airplane mode My Chits loads from the cache, with Pay disabled', async () => {
  const server = await startTestServer();
  const { member } = await createGroupWithDues(server, { code: 'SV-12' });
  const { device } = await renderApp({ server, user: member });
  await waitUntilPersisted(device, 'heldTickets');

  device.setOnline(false);
  await renderApp({ server, device, path: '/chits' });

  expect(await screen.findByText('Suvarna · SV-12')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled();
  expect(screen.getByText('Connect to the internet to pay')).toBeOnTheScreen();
});

test('check 12: Download of an uploaded FDR opens the share sheet with the PDF', async () => {
  const server = await startTestServer();
  const { group, member } = await createGroupWithDues(server);
  const operator = await createOperator(server);
  const uploadedBytes = Buffer.concat([await getSamplePdf(), Buffer.from('\n% FDR\n')]);
  const upload = await operator.api.post('/files?purpose=Certificate', uploadedBytes);
  await operator.api.post(`/operator/groups/${group.id}/certificates`, {
    type: 'FDR',
    fileId: upload.data.id,
  });
  const path = `/chits/${member.membershipId}`;
  const { device } = await renderApp({ server, user: member, path });
  const { sharedFiles, fileBytesByUri } = device.state;

  await selectTab('Certificates');
  await pressButton(/^Download: FDR/);

  await waitFor(() => expect(sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]));
  expect(uploadedBytes.equals(fileBytesByUri.get(sharedFiles[0].uri))).toBe(true);
});
