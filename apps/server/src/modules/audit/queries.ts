import { listAuditActions, type AuditTopic } from '@chit/locales';
import { sql, type Expression } from 'kysely';

import type { Context } from '../../context.ts';
import { buildDateRangeCondition } from '../../database/date-range.ts';
import { DEFAULT_PAGE_SIZE, readLogPage } from '../../http/pagination.ts';
import { listMatchingUserIds } from '../search/user-search.ts';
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

/** A condition on `entries`, for every filter but the topic. */
async function buildFilterCondition(context: Context, filter: AuditQuery) {
  const { search, operatorId, groupId, date } = filter;
  const conditions = [sql`true`];
  if (operatorId !== undefined) conditions.push(sql`entries.operator_id = ${operatorId}`);
  if (groupId !== undefined) conditions.push(sql`entries.group_id = ${groupId}`);
  if (date !== undefined) {
    conditions.push(buildDateRangeCondition('entries.createdAt', { fromDate: date, toDate: date }));
  }
  if (search !== undefined) {
    const userIds = await listMatchingUserIds(context, search);
    conditions.push(
      sql`(entries.user_id = any(${userIds}) or entries.operator_id = any(${userIds}))`,
    );
  }
  return sql<boolean>`${sql.join(conditions, sql` and `)}`;
}

/**
 * Narrows `filterCondition` to one page of each of the topic's actions. With `=` for `between`, the
 * planner could drop `action` from the order, and scan the whole log by id for a rare action.
 */
function buildTopicCondition(
  topic: AuditTopic,
  filterCondition: Expression<boolean>,
  { cursor, limit }: { cursor?: string; limit: number },
) {
  return sql<boolean>`entries.id = any(array(
    select id from unnest(${listAuditActions(topic)}::text[]) as topic_action,
    lateral (
      select id from audit_entries as entries
      where action between topic_action and topic_action
        and id < ${cursor ?? Number.MAX_SAFE_INTEGER} and ${filterCondition}
      order by action desc, id desc
      limit ${limit + 1}
    ) as newest_entries
  ))`;
}

export async function listAuditEntries(context: Context, filter: AuditQuery) {
  const { topic, cursor, limit = DEFAULT_PAGE_SIZE } = filter;
  const page = { cursor, limit };
  const filterCondition = await buildFilterCondition(context, filter);
  const condition =
    topic === undefined ? filterCondition : buildTopicCondition(topic, filterCondition, page);
  return readLogPage(selectAuditEntries(context).where(condition), 'entries.id', page);
}
