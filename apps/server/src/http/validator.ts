import { TypeBoxValidatorCompiler } from '@fastify/type-provider-typebox';
import type { TSchema } from 'typebox';

/** Returns a copy of `schema` in which no object, at any depth, allows undeclared properties. */
function forbidUndeclaredProperties(schema: TSchema): TSchema {
  return JSON.parse(JSON.stringify(schema), (_key, node: unknown) => {
    const isObjectSchema = typeof node === 'object' && node !== null && 'properties' in node;
    return isObjectSchema ? { additionalProperties: false, ...node } : node;
  }) as TSchema;
}

/**
 * Validates a body without coercion, which would turn a null amount into 0, and refuses
 * undeclared properties, so that a command can write its input without setting another column.
 */
export const compileValidator: typeof TypeBoxValidatorCompiler = (route) =>
  TypeBoxValidatorCompiler(
    route.httpPart === 'body'
      ? { ...route, schema: forbidUndeclaredProperties(route.schema) }
      : route,
  );
