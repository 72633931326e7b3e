import {
  MAXIMUM_MEMBER_COUNT,
  MAXIMUM_REGISTRATION_NUMBER_LENGTH,
  MEMBERSHIP_STATUSES,
  MINIMUM_MEMBER_COUNT,
} from '@chit/domain';
import { Type, type Static } from 'typebox';

import {
  BusinessDate,
  createEnumSchema,
  createNullableSchema,
  createTextSchema,
  Id,
  Name,
} from '../../http/schemas.ts';
import { CellProblemResponse } from '../../spreadsheets/schemas.ts';
import { GroupInput } from '../groups/schemas.ts';
import { PLAN_TERMS_PROPERTIES } from '../plans/schemas.ts';

export type TemplateQuery = Static<typeof TemplateQuery>;
export const TemplateQuery = Type.Object({
  memberCount: Type.Integer({ minimum: MINIMUM_MEMBER_COUNT, maximum: MAXIMUM_MEMBER_COUNT }),
  hasForemanTicket: Type.Boolean(),
});

export type ImportTerms = Static<typeof ImportTerms>;
const ImportTerms = Type.Object({
  /** Names the plan that is created when none has these terms. */
  planName: Name,
  ...PLAN_TERMS_PROPERTIES,
  ...GroupInput.properties,
  registrationNumber: createTextSchema(MAXIMUM_REGISTRATION_NUMBER_LENGTH),
});

export type GroupImportInput = Static<typeof GroupImportInput>;
export const GroupImportInput = Type.Object({ terms: ImportTerms, fileId: Id });

const SheetProblems = Type.Object({
  /** Exceeds the number of listed problems when `cells` is truncated. */
  count: Type.Integer(),
  cells: Type.Array(CellProblemResponse),
  missingTicketNumbers: Type.Array(Type.Integer()),
  missingMonthNumbers: Type.Array(Type.Integer()),
});

const PreviewMonth = Type.Object({
  monthNumber: Type.Integer(),
  dueDate: BusinessDate,
  isForemanMonth: Type.Boolean(),
  winnerTicketNumber: Type.Integer(),
  discountPaise: Type.Integer(),
  dividendPaise: Type.Integer(),
  prizePaise: Type.Integer(),
  isPrizePaid: Type.Boolean(),
});

const PreviewTicket = Type.Object({
  ticketNumber: Type.Integer(),
  holderName: createNullableSchema(Type.String()),
  phone: createNullableSchema(Type.String()),
  isForeman: Type.Boolean(),
  isVacant: Type.Boolean(),
  status: createEnumSchema(MEMBERSHIP_STATUSES),
  totalPaidPaise: Type.Integer(),
  arrearsPaise: Type.Integer(),
  advancePaise: Type.Integer(),
});

const PreviewGroup = Type.Object({
  code: Type.String(),
  planName: Type.String(),
  isNewPlan: Type.Boolean(),
  months: Type.Array(PreviewMonth),
  nextInstalment: createNullableSchema(
    Type.Object({ monthNumber: Type.Integer(), dueDate: BusinessDate, netPaise: Type.Integer() }),
  ),
  tickets: Type.Array(PreviewTicket),
});

/** Exactly one of the two fields is null. */
export const GroupImportPreview = Type.Object({
  problems: createNullableSchema(SheetProblems),
  group: createNullableSchema(PreviewGroup),
});
