import type { Context } from '../../context.ts';
import { findPledgedTicket } from './pledges.ts';

/** The ticket's most recent surety, in any state. Performs no access check. */
export async function findLatestSurety(context: Context, membershipId: string) {
  const surety = await context.database
    .selectFrom('sureties')
    .selectAll()
    .where('membershipId', '=', membershipId)
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (surety === undefined) return null;

  const guarantors = await context.database
    .selectFrom('suretyGuarantors')
    .select(['name', 'phone'])
    .where('suretyId', '=', surety.id)
    .orderBy('name')
    .execute();
  const documents = await context.database
    .selectFrom('suretyDocuments')
    .innerJoin('files', 'files.id', 'suretyDocuments.fileId')
    .select(['fileId', 'contentType'])
    .where('suretyId', '=', surety.id)
    .orderBy('files.createdAt')
    .orderBy('fileId')
    .execute();
  const pledgedTicket = await findPledgedTicket(context, surety);
  return { ...surety, guarantors, documents, pledgedTicket };
}
