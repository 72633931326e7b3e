import { parseDatabaseUrl } from '../configuration.ts';
import { migrateDatabase } from '../database/migrate-database.ts';
import { createLogger } from '../observability/logger.ts';
import { runProgram } from './run-program.ts';

await runProgram(() => migrateDatabase(parseDatabaseUrl(process.env), createLogger('info')));
