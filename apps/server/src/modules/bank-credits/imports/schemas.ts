import { STATEMENT_ROW_OUTCOMES } from '@chit/domain';
import { Type, type Static } from 'typebox';

import { createPageSchema, PAGE_PARAMETERS } from '../../../http/pagination.ts';
import {
  BusinessDate,
  createEnumSchema,
  createNullableSchema,
  createTextSchema,
  Id,
  Instant,
} from '../../../http/schemas.ts';
import { CellProblemResponse } from '../../../spreadsheets/schemas.ts';
import { CREDIT_PROPERTIES } from '../schemas.ts';

const MAXIMUM_FILE_NAME_LENGTH = 255;

export const ImportParameters = Type.Object({ importId: Id });

export type StatementImportInput = Static<typeof StatementImportInput>;
export const StatementImportInput = Type.Object({
  fileId: Id,
  fileName: createTextSchema(MAXIMUM_FILE_NAME_LENGTH),
});

export const StatementImport = Type.Object(
  {
    id: Id,
    fileName: Type.String(),
    state: createEnumSchema(['Previewed', 'Running', 'Completed']),
    firstDate: createNullableSchema(BusinessDate),
    lastDate: createNullableSchema(BusinessDate),
    creditCount: Type.Integer(),
    matchedCount: Type.Integer(),
    matchedPaise: Type.Integer(),
    reviewCount: Type.Integer(),
    knownCount: Type.Integer(),
    unreadableCount: Type.Integer(),
    createdAt: Instant,
  },
  { description: 'The totals are a prediction while Previewed, and then the results so far.' },
);
export const StatementImportPage = createPageSchema(StatementImport);

export type StatementRowQuery = Static<typeof StatementRowQuery>;
export const StatementRowQuery = Type.Object({
  ...PAGE_PARAMETERS,
  outcome: createEnumSchema(STATEMENT_ROW_OUTCOMES),
});
export const StatementRowPage = createPageSchema(
  Type.Object({ ...CREDIT_PROPERTIES, rowNumber: Type.Integer() }),
);

export const UnreadableRowPage = createPageSchema(CellProblemResponse);
