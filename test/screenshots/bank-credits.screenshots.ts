import { importBatch } from '@chit/server/modules/bank-credits/imports/run-import.ts';

import {
  createClaimedPayment,
  previewStatement,
  searchCredits,
  type StatementLine,
} from '../factories/bank-credits.ts';
import {
  confirmAsOperator,
  createGroupWithDues,
  createPendingPayment,
} from '../factories/payments.ts';
import { getDefaultOperator } from '../factories/users.ts';
import type { TestServer } from '../server/test-server.ts';
import { test } from './support/fixtures.ts';

/** Rows that credit nothing push the last credit into a second batch. */
const ZERO_ROW_COUNT = 200;

async function createStatementLines(server: TestServer): Promise<StatementLine[]> {
  const { group } = await createGroupWithDues(server, { code: 'SV-12', vacantCount: 42 });
  const claims = [];
  for (const member of group.members.slice(0, 6)) {
    const { payment, line } = await createClaimedPayment(server, member);
    claims.push({
      payment,
      line: { ...line, date: '07/01/2027', text: `${member.name?.toUpperCase()}/SBIN` },
    });
  }
  const [manual, short, disputed, ...matched] = claims;
  await confirmAsOperator(server, manual.payment, { bankReference: manual.line.bankReference });
  await createPendingPayment(server, group.members[6], {
    claimedBankReference: disputed.line.bankReference,
  });

  return [
    {
      date: '04/01/2027',
      text: `NEFT/ICICN27004000123/${group.members[7].name?.toUpperCase()}`,
      amountPaise: 8_500_00,
    },
    ...matched.map(({ line }) => line),
    manual.line,
    { ...short.line, amountPaise: 8_000_00 },
    disputed.line,
    { date: '32/01/2027', text: 'CASH DEPOSIT T NAGAR', amountPaise: 17_000_00 },
    ...Array.from({ length: ZERO_ROW_COUNT }, () => ({ amountPaise: 0 })),
    { text: 'INTEREST ON DEPOSIT', amountPaise: 1_42_750_50 },
  ];
}

test('statement import and review', async ({ server, captureScreen }) => {
  const user = await getDefaultOperator(server);
  const picker = { user, path: '/operator/statement-import' };
  const list = { user, path: '/operator/bank-credits' };
  await captureScreen('bank-credits', 'empty', list);
  for (const state of ['invalid', 'submitting']) {
    await captureScreen('statement-import', state, {
      ...picker,
      async interact({ page, t, network }) {
        if (state === 'submitting') {
          await network.holdRequests('POST', '/operator/statement-imports');
        }
        const fileChooser = page.waitForEvent('filechooser');
        await page.getByRole('button', { name: t('bankCredits.upload.choose') }).click();
        const file = {
          name: 'HDFC January.csv',
          mimeType: 'text/csv',
          buffer: Buffer.from('%PDF-1.7'),
        };
        await (await fileChooser).setFiles(file);
        await page
          .getByText(
            t(state === 'invalid' ? 'errors.SPREADSHEET_IS_PDF' : 'bankCredits.upload.reading'),
          )
          .waitFor();
      },
    });
  }

  const { id: importId } = await previewStatement(user, await createStatementLines(server));
  const statement = { user, path: `/operator/statement-import/${importId}` };
  await captureScreen('statement-preview', 'default', {
    ...statement,
    variants: 'narrow',
    states: ['loading', 'error', 'offline'],
  });
  await captureScreen('statement-preview', 'unreadable', {
    ...statement,
    interact: ({ page, t }) =>
      page.getByRole('tab', { name: t('bankCredits.outcome.Unreadable') }).click(),
  });
  await captureScreen('statement-preview', 'confirm', {
    ...statement,
    states: ['submitting'],
    interact: ({ page, t }) =>
      page.getByRole('button', { name: t('bankCredits.preview.action') }).click(),
  });

  await user.api.post(`/operator/statement-imports/${importId}/confirm`);
  await importBatch(server.context, { importId, firstRowNumber: 2 });
  await captureScreen('statement-progress', 'default', { ...statement, variants: 'narrow' });
  await server.runDueJobs();
  await captureScreen('statement-result', 'default', { ...statement, variants: 'narrow' });
  await captureScreen('statement-unreadable-rows', 'default', {
    user,
    path: `${statement.path}/unreadable-rows`,
    variants: 'narrow',
    states: ['loading', 'error', 'offline'],
  });
  await captureScreen('statement-import', 'default', {
    ...picker,
    variants: 'narrow',
    states: ['loading', 'error', 'offline'],
  });

  await captureScreen('bank-credits', 'default', {
    ...list,
    variants: 'all',
    states: ['loading', 'error', 'offline'],
  });
  await captureScreen('bank-credits', 'assign', {
    ...list,
    variants: 'narrow',
    states: ['submitting'],
    interact: ({ page, t }) =>
      page
        .getByRole('button', { name: `${t('bankCredits.assign.action')}:` })
        .nth(1)
        .click(),
  });
  const [credit] = await searchCredits(server, 'INTEREST');
  await captureScreen('bank-credit-payer', 'default', {
    user,
    path: `/operator/bank-credits/${credit.id}`,
    variants: 'narrow',
    states: ['loading', 'error', 'offline'],
    async interact({ page, t }) {
      await page.getByLabel(t('operatorPayments.counter.search')).fill('SV-12');
      await page.getByText('SV-12 ·').first().waitFor();
    },
  });
  await user.api.post(`/operator/bank-credits/${credit.id}/ignore`);
  for (const state of ['Matched', 'Ignored'] as const) {
    await captureScreen('bank-credits', state.toLowerCase(), {
      ...list,
      interact: ({ page, t }) =>
        page.getByRole('tab', { name: t(`bankCredits.outcome.${state}`) }).click(),
    });
  }
});
