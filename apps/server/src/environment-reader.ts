import { Type, type TSchema } from 'typebox';
import Value from 'typebox/value';

export type Environment = Record<string, string | undefined>;
export type EnvironmentReader = ReturnType<typeof createEnvironmentReader>;

export interface VariableRule {
  schema: TSchema;
  /** Completes the sentence "NAME must be …". */
  requirement: string;
}

/**
 * Reads variables and collects their errors, so that one run reports all of them. The returned
 * values are valid only if `errors` stays empty. An error never quotes a value, which may be a
 * secret. An empty variable counts as unset.
 */
export function createEnvironmentReader(environment: Environment) {
  const errors: string[] = [];

  function readOptional(name: string, rule?: VariableRule): string | undefined {
    const value = environment[name];
    if (value === undefined || value.trim() === '') return undefined;
    if (rule && !Value.Check(rule.schema, value)) {
      errors.push(`${name} must be ${rule.requirement}`);
    }
    return value;
  }

  function readRequired(name: string, rule: VariableRule): string {
    const value = readOptional(name, rule);
    if (value === undefined) errors.push(`${name} is missing; it must be ${rule.requirement}`);
    return value ?? '';
  }

  function readInteger(name: string, minimum: number, maximum: number): number | undefined {
    const value = readOptional(name, {
      schema: Type.Refine(
        Type.String({ pattern: '^\\d+$' }),
        (digits) => Number(digits) >= minimum && Number(digits) <= maximum,
      ),
      requirement: `an integer from ${minimum} to ${maximum}`,
    });
    return value === undefined ? undefined : Number(value);
  }

  function readEnum<Member extends string>(
    name: string,
    members: readonly Member[],
  ): Member | undefined {
    const value = readOptional(name, {
      schema: Type.Enum([...members]),
      requirement: `one of ${members.join(', ')}`,
    });
    return members.find((member) => member === value);
  }

  return { errors, readOptional, readRequired, readInteger, readEnum };
}
