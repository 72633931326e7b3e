import type { RowCategory, StatementImport } from '../queries';

export const ROW_CATEGORIES: RowCategory[] = ['Matched', 'Review', 'Known', 'Unreadable'];

export function getRowCounts(statement: StatementImport): Record<RowCategory, number> {
  return {
    Matched: statement.matchedCount,
    Review: statement.reviewCount,
    Known: statement.knownCount,
    Unreadable: statement.unreadableCount,
  };
}
