import { formatPhoneNumber, parsePhoneNumber } from '@chit/domain';

import { systemClock } from '../adapters/clock.ts';
import { parseDatabaseUrl } from '../configuration.ts';
import { migrateDatabase } from '../database/migrate-database.ts';
import { grantOperatorRole } from '../modules/operators/roles.ts';
import { createLogger } from '../observability/logger.ts';
import { runDatabaseCommand } from './run-database-command.ts';

await runDatabaseCommand(async (database) => {
  // An unquoted number with spaces arrives as several arguments.
  const phone = parsePhoneNumber(process.argv.slice(2).join(' '));
  if (phone === null) {
    throw new Error('usage: npm run operator:create -- <phone>, with an Indian mobile number');
  }
  await migrateDatabase(parseDatabaseUrl(process.env), createLogger('warn'));

  const userId = await database
    .transaction()
    .execute((transaction) =>
      grantOperatorRole({ database: transaction, clock: systemClock }, null, phone),
    );
  const outcome = userId === null ? 'is already an operator' : 'is now an operator';
  console.info(`${formatPhoneNumber(phone)} ${outcome}. Sign in to the app with this number.`);
});
