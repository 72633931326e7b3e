import type { Context } from '../../../context.ts';
import { createNotFoundError } from '../../../errors/api-error.ts';
import { readPage, type PageRequest } from '../../../http/pagination.ts';
import type { CellProblem } from '../../../spreadsheets/table.ts';
import { attachPayments } from '../attach-payments.ts';
import type { StatementRowQuery } from './schemas.ts';

export function getStatementImport(context: Context, importId: string) {
  return context.database
    .selectFrom('statementImports')
    .selectAll()
    .where('id', '=', importId)
    .executeTakeFirstOrThrow(() => createNotFoundError('statement import', importId));
}

export function listStartedImports(context: Context, request: PageRequest) {
  const query = context.database
    .selectFrom('statementImports')
    .selectAll()
    .where('state', '<>', 'Previewed')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc');
  return readPage(query, request);
}

export async function listPreviewRows(
  context: Context,
  importId: string,
  request: StatementRowQuery,
) {
  const query = context.database
    .selectFrom('statementRows')
    .selectAll()
    .where('importId', '=', importId)
    .where('outcome', '=', request.outcome)
    .orderBy('rowNumber');
  const page = await readPage(query, request);
  return { ...page, items: await attachPayments(context, page.items) };
}

export async function listUnreadableRows(context: Context, importId: string, request: PageRequest) {
  const query = context.database
    .selectFrom('unreadableStatementRows')
    .select(['rowNumber', 'problem'])
    .$castTo<{ rowNumber: number; problem: Omit<CellProblem, 'rowNumber'> }>()
    .where('importId', '=', importId)
    .orderBy('rowNumber');
  const page = await readPage(query, request);
  return {
    ...page,
    items: page.items.map(({ rowNumber, problem }) => ({ rowNumber, ...problem })),
  };
}
