import { toBusinessDate } from '@chit/domain';

import type { Context } from '../../context.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { getCompanySettings } from '../company/get-company-settings.ts';
import { readFileBytes } from '../files/file-storage.ts';
import { requireOwnUpload } from '../files/queries.ts';
import { parseGroupInput } from '../groups/save-group.ts';
import { requireValidPlanTerms } from '../plans/plan-terms.ts';
import type { GroupImportInput } from './schemas.ts';
import { checkGroupSheet } from './sheet/check-group-sheet.ts';

export type GroupImport = Awaited<ReturnType<typeof readGroupImport>>;

/** Validates the terms, and checks the sheet against them. Slow: call it outside a transaction. */
export async function readGroupImport(context: Context, operator: Caller, input: GroupImportInput) {
  await requireOwnUpload(context, operator, { fileId: input.fileId, purpose: 'Spreadsheet' });
  requireValidPlanTerms(input.terms, { isImported: true });
  const { code } = await parseGroupInput(context, input.terms, input.terms);
  const terms = { ...input.terms, code };
  const today = toBusinessDate(context.clock.getTime());
  if (terms.startDate > today) {
    throw new ApiError(
      'GROUP_IMPORT_NOT_STARTED',
      `startDate (${terms.startDate}) is after ${today}`,
    );
  }
  const { gstBasisPoints } = await getCompanySettings(context);

  const bytes = await readFileBytes(context, input.fileId);
  return { terms, gstBasisPoints, ...(await checkGroupSheet(bytes, terms, today)) };
}
