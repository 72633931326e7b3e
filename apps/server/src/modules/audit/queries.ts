import { listAuditActions } from '@chit/locales';
import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import { buildDateRangeCondition } from '../../database/date-range.ts';
import { readLogPage } from '../../http/pagination.ts';
import { listMatchingUserIds } from '../payments/search-conditions.ts';
import type { AuditQuery } from './schemas.ts';

function selectAuditEntries(context: Context) {
  return context.database
    .selectFrom('auditEntries as entries')
    .leftJoin('users as operators', 'operators.id', 'entries.operatorId')
    .leftJoin('users', 'users.id', 'entries.userId')
    .leftJoin('groups', 'groups.id', 'entries.groupId')
    .selectAll('entries')
    .select(({ fn }) => [
      fn.coalesce('operators.name', 'operators.phone').as('operatorName'),
      'users.name as userName',
      'users.phone as userPhone',
      'groups.code as groupCode',
    ]);
}

export async function listAuditEntries(context: Context, filter: AuditQuery) {
  const { search, topic, operatorId, groupId, date } = filter;
  let query = selectAuditEntries(context);
  if (topic !== undefined) query = query.where('entries.action', 'in', listAuditActions(topic));
  if (operatorId !== undefined) query = query.where('entries.operatorId', '=', operatorId);
  if (groupId !== undefined) query = query.where('entries.groupId', '=', groupId);
  if (date !== undefined) {
    const range = { fromDate: date, toDate: date };
    query = query.where(buildDateRangeCondition('entries.createdAt', range));
  }
  if (search !== undefined) {
    const userIds = await listMatchingUserIds(context, search);
    query = query.where(
      sql<boolean>`(entries.user_id = any(${userIds}) or entries.operator_id = any(${userIds}))`,
    );
  }
  return readLogPage(query, 'entries.id', filter);
}
