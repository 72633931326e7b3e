import { GROUP_STATUSES, PLAN_TAGS } from '@chit/domain';
import { Type, type Static } from 'typebox';

import { createPageSchema, PAGE_PARAMETERS } from '../../http/pagination.ts';
import {
  createEnumSchema,
  createNullableSchema,
  Id,
  Name,
  RuleCheckedInteger,
  SearchText,
} from '../../http/schemas.ts';

export const PLAN_TERMS_PROPERTIES = {
  chitValuePaise: RuleCheckedInteger,
  memberCount: RuleCheckedInteger,
  commissionBasisPoints: RuleCheckedInteger,
};

export const PLAN_DOCUMENT_PROPERTIES = {
  byeLawsFileId: createNullableSchema(Id),
  draftAgreementFileId: createNullableSchema(Id),
};

export const PlanParameters = Type.Object({ planId: Id });

export type PlanInput = Static<typeof PlanInput>;
export const PlanInput = Type.Object({
  name: Name,
  ...PLAN_TERMS_PROPERTIES,
  tags: Type.Array(createEnumSchema(PLAN_TAGS), {
    minItems: 1,
    maxItems: PLAN_TAGS.length,
    uniqueItems: true,
  }),
  ...PLAN_DOCUMENT_PROPERTIES,
});

export const Plan = Type.Object({
  id: Id,
  ...PlanInput.properties,
  status: createEnumSchema(GROUP_STATUSES),
  groupCount: Type.Integer(),
});

export type PlanListQuery = Static<typeof PlanListQuery>;
export const PlanListQuery = Type.Object({ ...PAGE_PARAMETERS, search: Type.Optional(SearchText) });

export const PlanPage = createPageSchema(Plan);
