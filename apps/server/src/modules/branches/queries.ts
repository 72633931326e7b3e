import type { Context } from '../../context.ts';

export function listBranches(context: Context) {
  return context.database
    .selectFrom('branches')
    .selectAll()
    .orderBy('city')
    .orderBy('name')
    .execute();
}
