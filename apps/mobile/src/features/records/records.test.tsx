import { createGroupWithDues } from '@chit/test/factories/payments.ts';
import { getDefaultOperator } from '@chit/test/factories/users.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { fillField, pressButton } from '@chit/test/native/user-actions.ts';
import { screen, waitFor } from '@testing-library/react-native';

test("shares last month's day book of a group from its account", async () => {
  const server = await startTestServer();
  const { group, member } = await createGroupWithDues(server, { code: 'SV-12' });
  const user = await getDefaultOperator(server);
  const { device } = await renderApp({
    server,
    user,
    path: `/operator/groups/${group.id}/account`,
  });

  await pressButton(/Day book/);
  await pressButton(t('records.exports.periods.lastMonth'));
  await pressButton(t('ui.actions.share'));

  await waitFor(() => expect(device.state.sharedFiles).toHaveLength(1));
  const [{ name, uri }] = device.state.sharedFiles;
  expect(name).toBe('day-book_SV-12_2026-12-01_2026-12-31.csv');
  expect(Buffer.from(device.state.fileBytesByUri.get(uri)).toString()).toContain(member.name);
});

test('refuses a range that ends before it starts', async () => {
  const server = await startTestServer();
  await renderApp({
    server,
    user: await getDefaultOperator(server),
    path: '/operator/records/gst',
  });

  await fillField(t('records.exports.toDate'), '31122026');
  await pressButton(t('ui.actions.share'));

  expect(await screen.findByText(t('errors.EXPORT_RANGE_INVALID'))).toBeOnTheScreen();
});
