import {
  getMonthRange,
  hasDateRange,
  isValidExportRange,
  MAXIMUM_EXPORT_DAY_COUNT,
  toBusinessDate,
  type ExportType,
} from '@chit/domain';
import { getTranslator } from '@chit/locales';

import type { Context } from '../../../context.ts';
import { ApiError } from '../../../errors/api-error.ts';
import type { DownloadFile } from '../../../http/file-response.ts';
import type { Caller } from '../../../security/caller.ts';
import { recordAuditEntry } from '../../audit/record-audit-entry.ts';
import { getGroup } from '../../groups/get-group.ts';
import { getUser } from '../../users/queries.ts';
import type { ExportQuery } from '../schemas.ts';
import { renderArrears } from './arrears.ts';
import { renderDayBook } from './day-book.ts';
import { renderGstList } from './gst.ts';
import { renderRegister } from './register.ts';
import type { ExportScope } from './scope.ts';

const RENDERERS = {
  register: renderRegister,
  'day-book': renderDayBook,
  arrears: renderArrears,
  gst: renderGstList,
};

function resolveScope(query: ExportQuery, today: string): ExportScope {
  const { toDate = today, fromDate = getMonthRange(toDate).fromDate } = query;
  if (!isValidExportRange({ fromDate, toDate })) {
    throw new ApiError(
      'EXPORT_RANGE_INVALID',
      `fromDate (${fromDate}) to toDate (${toDate}) must span 1 to ${MAXIMUM_EXPORT_DAY_COUNT} days`,
    );
  }
  return { ...query, fromDate, toDate };
}

/** Renders a CSV file in the operator's language. It holds personal data, so it is audited. */
export async function exportRecords(
  context: Context,
  operator: Caller,
  exportType: ExportType,
  query: ExportQuery,
): Promise<DownloadFile> {
  const today = toBusinessDate(context.clock.getTime());
  const scope = resolveScope(query, today);
  const group = scope.groupId === undefined ? undefined : await getGroup(context, scope.groupId);
  const { language } = await getUser(context, operator.userId);
  const bytes = await RENDERERS[exportType](context, getTranslator(language), scope);

  const dates = hasDateRange(exportType) ? `${scope.fromDate}_${scope.toDate}` : today;
  const fileName = `${exportType}_${dates}.csv`;
  await recordAuditEntry(context, operator, {
    action: 'recordsExported',
    groupId: group?.id,
    parameters: { fileName },
  });
  return { fileName, contentType: 'text/csv; charset=utf-8', bytes };
}
