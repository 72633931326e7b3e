import { getTranslator, type Translator } from '@chit/locales';

import type { Transaction } from '../../database/transaction.ts';
import { renderMail, type MailContent } from '../../documents/render-mail.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { findCompanySettings } from '../company/get-company-settings.ts';
import { listOperators } from '../users/queries.ts';
import { OPERATOR_MAIL_QUEUE } from './queues.ts';

/** Queues a mail for each operator who has an email address, at most once a `deduplicationKey`. */
export async function mailOperators(
  transaction: Transaction,
  deduplicationKey: string,
  buildContent: (t: Translator) => Pick<MailContent, 'title' | 'blocks'>,
): Promise<void> {
  const mailing = await transaction.database
    .insertInto('operatorMailings')
    .values({ deduplicationKey })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (mailing === undefined) return;

  const company = await findCompanySettings(transaction);
  const issuer = { name: company?.name ?? '', details: [] };
  for (const { email, language } of await listOperators(transaction)) {
    if (email === null) continue;
    const content = buildContent(getTranslator(language));
    await enqueueJob(transaction, OPERATOR_MAIL_QUEUE, {
      to: email,
      subject: content.title,
      ...renderMail({ ...content, language, issuer }),
    });
  }
}
