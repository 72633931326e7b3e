import { listAlerts } from '@chit/test/factories/alerts.ts';
import { COMPANY_SETTINGS } from '@chit/test/factories/company.ts';
import { createOperator, requestFreshCode } from '@chit/test/factories/users.ts';
import { listErrorCodes } from '@chit/test/server/api-client.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { beforeEach, describe, expect, test } from 'vitest';

const server = await setUpTestServer();
const SETTINGS = { ...COMPANY_SETTINGS, upiMerchantCode: null };
let operator;

beforeEach(async () => {
  await server.database.deleteFrom('companySettings').execute();
  operator = await createOperator(server);
});

function saveSettings(changes = {}) {
  return operator.api.put('/operator/company', { ...SETTINGS, ...changes });
}

async function readSettings() {
  const { data } = await operator.api.get('/operator/company');
  return data.settings;
}

test('has no settings before the first save', async () => {
  expect(await readSettings()).toBeNull();
});

test('stores the first save without a code', async () => {
  await saveSettings();

  expect(await readSettings()).toEqual(SETTINGS);
});

test('normalizes identifiers as people type them', async () => {
  await saveSettings({
    gstNumber: '33 aaacs1234a 1zs',
    upiAddress: ' Chits@OKHDFCBANK',
    accountNumber: '5020 0012 3456 78',
    tollFreeNumber: '1800-000-0000',
    whatsappPhone: '090000 00000',
  });

  expect(await readSettings()).toEqual(SETTINGS);
});

test.each([
  ['gstNumber', 'COMPANY_GST_NUMBER_INVALID'],
  ['upiAddress', 'COMPANY_UPI_ADDRESS_INVALID'],
  ['upiMerchantCode', 'COMPANY_MERCHANT_CODE_INVALID'],
  ['accountNumber', 'BANK_ACCOUNT_NUMBER_INVALID'],
  ['ifsc', 'BANK_ACCOUNT_IFSC_INVALID'],
  ['tollFreeNumber', 'COMPANY_HELPLINE_INVALID'],
  ['whatsappPhone', 'PHONE_INVALID'],
])('refuses an invalid %s', async (field, expectedCode) => {
  const response = await saveSettings({ [field]: '123' });

  expect(response.error.code).toBe(expectedCode);
});

test('accepts one of two concurrent first saves with different payees', async () => {
  const responses = await Promise.all([saveSettings(), saveSettings({ upiAddress: 'new@sbi' })]);

  const errorCodes = listErrorCodes(responses);
  expect(errorCodes).toEqual(['COMPANY_CODE_REQUIRED']);
});

describe('after the first save', () => {
  beforeEach(async () => {
    await saveSettings();
  });

  test('changes the payout period without a code', async () => {
    await saveSettings({ payoutPeriodDays: 10 });

    expect(await readSettings()).toMatchObject({ payoutPeriodDays: 10 });
  });

  test.each([
    { upiAddress: 'new@sbi' },
    { upiMerchantCode: '6012' },
    { payeeName: 'Other Chits' },
    { accountNumber: '123456789012' },
    { ifsc: 'SBIN0000001' },
  ])('requires a code for %o', async (change) => {
    const response = await saveSettings(change);

    expect(response.error.code).toBe('COMPANY_CODE_REQUIRED');
  });

  test('keeps the payee when the code is wrong', async () => {
    const response = await saveSettings({ upiAddress: 'new@sbi', code: '000000' });

    expect(response.error.code).toBe('CODE_INCORRECT');
    expect(await readSettings()).toEqual(SETTINGS);
  });

  test('changes the payee with a fresh code', async () => {
    await saveSettings({ upiAddress: 'new@sbi', code: await requestFreshCode(server, operator) });

    expect(await readSettings()).toMatchObject({ upiAddress: 'new@sbi' });
  });

  test('alerts every operator to a change of payee', async () => {
    const otherOperator = await createOperator(server);

    await saveSettings({ upiAddress: 'new@sbi', code: await requestFreshCode(server, operator) });

    for (const recipient of [operator, otherOperator]) {
      expect(await listAlerts(server, recipient)).toMatchObject([{ type: 'payeeChanged' }]);
    }
  });
});
