import { COMPANY_SETTINGS, setUpCompany } from '@chit/test/factories/company.ts';
import { createUser } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { expect, test } from 'vitest';

const server = await setUpTestServer();
const user = await createUser(server);

test("returns only the company's name and support numbers", async () => {
  await setUpCompany(server);

  const { data } = await user.api.get('/support');

  const { name, tollFreeNumber, whatsappPhone } = COMPANY_SETTINGS;
  expect(data).toEqual({ company: { name, tollFreeNumber, whatsappPhone } });
});

test('returns no company before the settings are saved', async () => {
  await server.database.deleteFrom('companySettings').execute();

  expect((await user.api.get('/support')).data).toEqual({ company: null });
});
