import { connectDatabase } from '../database/connect-database.ts';
import { parseDatabaseUrl } from '../configuration.ts';
import type { Context } from '../context.ts';
import { createLogger } from '../observability/logger.ts';
import { runProgram } from './run-program.ts';

/** Runs a command line tool that needs DATABASE_URL and no other configuration. */
export function runDatabaseCommand(
  command: (database: Context['database']) => Promise<void>,
): Promise<void> {
  return runProgram(async () => {
    const database = connectDatabase({
      databaseUrl: parseDatabaseUrl(process.env),
      databasePoolSize: 1,
      logger: createLogger('warn'),
    });
    await command(database);
    await database.destroy();
  });
}
