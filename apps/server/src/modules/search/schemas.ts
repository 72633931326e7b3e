import { Type, type Static } from 'typebox';

import { PAGE_PARAMETERS } from '../../http/pagination.ts';
import { Id, SearchText } from '../../http/schemas.ts';

/** Without `branchId`, it selects every branch. */
export type BranchFilter = Static<typeof BranchFilter>;
export const BranchFilter = Type.Object({ branchId: Type.Optional(Id) });

export type QueueFilter = Static<typeof QueueFilter>;
const QueueFilter = Type.Object({ search: Type.Optional(SearchText), ...BranchFilter.properties });

/** The `querystring` that the operators' lists share. */
export type QueueQuery = Static<typeof QueueQuery>;
export const QueueQuery = Type.Object({ ...PAGE_PARAMETERS, ...QueueFilter.properties });
