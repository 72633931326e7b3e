import { INVARIANTS } from '../modules/ledger/invariants.ts';
import { verifyLedger } from '../modules/ledger/verify-ledger.ts';
import { runDatabaseCommand } from './run-database-command.ts';

await runDatabaseCommand(async (database) => {
  const violations = await verifyLedger({ database });
  for (const { description, sampleIds } of violations) {
    console.error(`Violated: ${description}. Ids: ${sampleIds.join(', ')}`);
  }
  console.info(`${INVARIANTS.length - violations.length} of ${INVARIANTS.length} invariants hold.`);
  if (violations.length > 0) process.exitCode = 1;
});
