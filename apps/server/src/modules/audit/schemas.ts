import { AUDIT_TOPICS } from '@chit/locales';
import { Type, type Static } from 'typebox';

import { createPageSchema, PAGE_PARAMETERS } from '../../http/pagination.ts';
import {
  BusinessDate,
  createEnumSchema,
  createNullableSchema,
  Id,
  Instant,
  SearchText,
} from '../../http/schemas.ts';

export type AuditQuery = Static<typeof AuditQuery>;
export const AuditQuery = Type.Object({
  ...PAGE_PARAMETERS,
  /** The name or phone of the operator, or of the person whom the action concerns. */
  search: Type.Optional(SearchText),
  topic: Type.Optional(createEnumSchema(AUDIT_TOPICS)),
  operatorId: Type.Optional(Id),
  groupId: Type.Optional(Id),
  date: Type.Optional(BusinessDate),
});

export const AuditPage = createPageSchema(
  Type.Object({
    id: Type.Integer(),
    action: Type.String(),
    parameters: Type.Unknown(),
    createdAt: Instant,
    /** Null when a server command made the change. */
    operatorName: createNullableSchema(Type.String()),
    userId: createNullableSchema(Id),
    userName: createNullableSchema(Type.String()),
    userPhone: createNullableSchema(Type.String()),
    groupId: createNullableSchema(Id),
    groupCode: createNullableSchema(Type.String()),
  }),
);
