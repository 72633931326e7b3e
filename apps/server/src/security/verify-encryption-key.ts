import type { Context } from '../context.ts';
import { calculateHmac } from './hmac.ts';

/**
 * Binds the database to the first key that it is used with. A process with another key could read
 * no stored secret, and would write data that the other processes cannot read.
 */
export async function verifyEncryptionKey({ database, secrets }: Context): Promise<void> {
  const fingerprint = calculateHmac(secrets.encryptionKey, 'fingerprint');
  await database
    .insertInto('encryptionKey')
    .values({ fingerprint })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const stored = await database
    .selectFrom('encryptionKey')
    .select('fingerprint')
    .executeTakeFirstOrThrow();
  if (stored.fingerprint !== fingerprint) {
    throw new Error(
      'ENCRYPTION_KEY is not the key that the database at DATABASE_URL was set up with',
    );
  }
}
