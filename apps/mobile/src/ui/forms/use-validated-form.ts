import type { Translator } from '@chit/locales';
import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import {
  useForm,
  type DefaultValues,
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

/**
 * A form with one joi rule for each field. Pass `rules` as a function of the current input when
 * one field's rule depends on another field.
 */
export function useValidatedForm<Input extends FieldValues, FormRules extends Rules>(
  rules: FormRules | ((input: Input) => FormRules),
  defaultValues: Input,
): UseFormReturn<Input, unknown, FormOutput<FormRules>> {
  const { t } = useTranslation();

  const resolver: Resolver<Input, unknown, unknown> = (input, _context, options) => {
    const schema = Joi.object(typeof rules === 'function' ? rules(input) : rules);
    const resolve = joiResolver(schema, { stripUnknown: true, messages: buildJoiMessages(t) });
    return resolve(input, { t }, options);
  };

  return useForm({
    // joiResolver types its output as its input, but the rules convert the values.
    resolver: resolver as Resolver<Input, unknown, FormOutput<FormRules>>,
    defaultValues: defaultValues as DefaultValues<Input>,
  });
}
