import { hash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import { MIGRATIONS_DIRECTORY } from '@chit/server/database/migrate-database.ts';

const FIXTURES_DIRECTORY = path.join(import.meta.dirname, '../../fixtures/releases');
const VERSION_LENGTH = 3;

/** Every fixture is encrypted and signed with these, so they must not change. */
export const FIXTURE_SECRETS = {
  tokenSecret: hash('sha256', 'release fixture token secret', 'buffer'),
  encryptionKey: hash('sha256', 'release fixture encryption key', 'buffer'),
  gatewaySecret: 'test-webhook-secret',
};

/** A format version is the number of a release's last migration, such as `016`. */
export function listMigrations() {
  return readdirSync(MIGRATIONS_DIRECTORY)
    .toSorted()
    .map((fileName) => ({
      version: fileName.slice(0, VERSION_LENGTH),
      statements: readFileSync(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8'),
    }));
}

export function listMigrationHashes() {
  return listMigrations().map(
    ({ version, statements }) => `${version} ${hash('sha256', statements)}`,
  );
}

export function listFixtureVersions() {
  return readdirSync(FIXTURES_DIRECTORY);
}

/** `dump` is SQL. `record` is what the release held outside its database, and what its API returned. */
export function writeFixture(version: string, { dump, record }: { dump: string; record: object }) {
  const directory = path.join(FIXTURES_DIRECTORY, version);
  // Throws if the directory exists, because a released fixture is never replaced.
  mkdirSync(directory);
  writeFileSync(path.join(directory, 'dump.sql.gz'), gzipSync(dump));
  writeFileSync(path.join(directory, 'record.json.gz'), gzipSync(JSON.stringify(record)));
}

export function readFixture(version: string) {
  const readText = (fileName: string) =>
    gunzipSync(readFileSync(path.join(FIXTURES_DIRECTORY, version, fileName))).toString();
  return { dump: readText('dump.sql.gz'), record: JSON.parse(readText('record.json.gz')) };
}
