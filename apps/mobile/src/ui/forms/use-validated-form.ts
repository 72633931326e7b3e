import type { Translator } from '@chit/locales';
import Joi from 'joi';
import {
  get,
  set,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

type Rules = Record<string, Joi.AnySchema>;

/** The values that `handleSubmit` receives: the parsed output of each field's rule. */
export type FormOutput<FormRules extends Rules> = {
  [Name in keyof FormRules]: FormRules[Name] extends Joi.AnySchema<infer Value> ? Value : never;
};

/** Replaces joi's English messages. The rules of `rules.ts` supply their translated `text`. */
function buildJoiMessages(t: Translator): Joi.LanguageMessages {
  const required = t('ui.validation.required');
  return {
    'rule.translated': '{#text}',
    '*': t('ui.validation.invalid'),
    'any.required': required,
    'string.empty': required,
  };
}

/** Keeps each field's first error. @hookform/resolvers would bundle react-hook-form a second time. */
function buildFieldErrors<Input extends FieldValues>(error: Joi.ValidationError) {
  const errors: FieldErrors<Input> = {};
  for (const { path, type, message } of error.details) {
    const fieldName = path.join('.');
    if (get(errors, fieldName) === undefined) set(errors, fieldName, { type, message });
  }
  return errors;
}

/**
 * A form with one joi rule for each field. Pass `rules` as a function of the current input when
 * one field's rule depends on another field.
 */
export function useValidatedForm<Input extends FieldValues, FormRules extends Rules>(
  rules: FormRules | ((input: Input) => FormRules),
  defaultValues: Input,
): UseFormReturn<Input, unknown, FormOutput<FormRules>> {
  const { t } = useTranslation();

  const resolver: Resolver<Input, unknown, FormOutput<FormRules>> = (input) => {
    const schema = Joi.object(typeof rules === 'function' ? rules(input) : rules);
    const result = schema.validate(input, {
      abortEarly: false,
      stripUnknown: true,
      messages: buildJoiMessages(t),
      context: { t },
    });
    if (result.error) return { values: {}, errors: buildFieldErrors<Input>(result.error) };
    return { values: result.value as FormOutput<FormRules>, errors: {} };
  };

  return useForm({ resolver, defaultValues: defaultValues as DefaultValues<Input> });
}
