import { MAXIMUM_NAME_LENGTH } from '@chit/domain';
import { Type, type Static, type TSchema } from 'typebox';

/** ₹100 crore: far above any chit, and far below the largest safe integer. */
const MAXIMUM_AMOUNT_PAISE = 100_00_00_000_00;

/** A string literal union, in the form that OpenAPI and the response serializer read best. */
export function createEnumSchema<const Value extends string>(values: readonly Value[]) {
  return Type.Unsafe<Value>({ type: 'string', enum: values });
}

/** `schema` or null. A union would make the response serializer validate each value first. */
export function createNullableSchema<Schema extends TSchema>(schema: Schema) {
  const { type, enum: values } = schema as { type?: string; enum?: unknown[] };
  return Type.Unsafe<Static<Schema> | null>({
    ...schema,
    type: [type, 'null'],
    ...(values && { enum: [...values, null] }),
  });
}

/** Text from a user: not blank, and free of NUL and lone surrogates, which PostgreSQL rejects. */
export function createTextSchema(maxLength: number) {
  return Type.String({ maxLength, pattern: '^(?=\\s*\\S)[^\\u0000\\p{Cs}]*$' });
}

export const Id = Type.String({ pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$' });
export const Name = createTextSchema(MAXIMUM_NAME_LENGTH);
export const Reason = createTextSchema(500);
export const SearchText = createTextSchema(100);
/** A phone number, IFSC, reference or the like, as typed. A domain parser normalizes it. */
export const TypedIdentifier = createTextSchema(60);
export const OneTimeCode = Type.String({ pattern: '^[0-9]{6}$' });
export const PositivePaise = Type.Integer({ minimum: 1, maximum: MAXIMUM_AMOUNT_PAISE });
export const NonNegativePaise = Type.Integer({ minimum: 0, maximum: MAXIMUM_AMOUNT_PAISE });
/** A number whose exact range a domain rule checks, so that a refusal can state its reason. */
export const RuleCheckedInteger = Type.Integer({ minimum: 0, maximum: MAXIMUM_AMOUNT_PAISE });
/** A day in India time, as YYYY-MM-DD. */
export const BusinessDate = Type.String({ format: 'date', pattern: '^(19|20)' });
/** For responses only: a handler returns a Date, and the client receives an ISO 8601 string. */
export const Instant = Type.Unsafe<Date>({ type: 'string', format: 'date-time' });

export const GroupParameters = Type.Object({ groupId: Id });
export const MembershipParameters = Type.Object({ membershipId: Id });

export const ReasonInput = Type.Object({ reason: Reason });

export const IdResponse = Type.Object({ id: Id });
export const EmptyResponse = Type.Object({});
