import { formatHelplineNumber } from '@chit/domain';
import type { Translator } from '@chit/locales';

import type { Context } from '../../context.ts';
import { getCompanySettings } from './get-company-settings.ts';

const NO_BREAK_SPACE = '\u00A0';

async function getBranchAddress(context: Context, groupId: string): Promise<string> {
  const { address, city } = await context.database
    .selectFrom('groups')
    .innerJoin('branches', 'branches.id', 'groups.branchId')
    .select(['address', 'city'])
    .where('groups.id', '=', groupId)
    .executeTakeFirstOrThrow();
  return `${address}, ${city}`;
}

/** The letterhead. That of a document about one group has the address of the group's branch. */
export async function getDocumentIssuer(context: Context, t: Translator, groupId?: string) {
  const { name, gstNumber, tollFreeNumber } = await getCompanySettings(context);
  const helplineNumber = formatHelplineNumber(tollFreeNumber).replaceAll(' ', NO_BREAK_SPACE);
  const addressLines = groupId === undefined ? [] : [await getBranchAddress(context, groupId)];
  return {
    name,
    details: [...addressLines, t('documents.letterhead', { gstNumber, helplineNumber })],
  };
}
