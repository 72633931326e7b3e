import {
  MAXIMUM_NAME_LENGTH,
  normalizeDigits,
  parseDate,
  parsePercent,
  parsePhoneNumber,
  parseRupees,
} from '@chit/domain';
import type { Translator } from '@chit/locales';
import type { ParseKeys } from 'i18next';
import Joi from 'joi';

import { CODE_LENGTH, parseTime } from './input-formats';

export const MAXIMUM_REASON_LENGTH = 200;

/** A message key, or a function for a message that has parameters. */
type RuleMessage = ParseKeys | ((t: Translator) => string);

function createRuleError(helpers: Joi.CustomHelpers, message: RuleMessage): Joi.ErrorReport {
  const { t } = helpers.prefs.context as { t: Translator };
  const text = typeof message === 'function' ? message(t) : t(message);
  return helpers.error('rule.translated', { text });
}

/** A required text field whose output is the result of `parse`. Null shows `message`. */
export function buildParserRule<Value>(
  parse: (text: string) => Value | null,
  message: RuleMessage,
): Joi.AnySchema<Value> {
  return Joi.any<Value>()
    .required()
    .custom((input: unknown, helpers) => {
      const text = typeof input === 'string' ? input.trim() : '';
      if (text === '') return createRuleError(helpers, 'ui.validation.required');
      return parse(text) ?? createRuleError(helpers, message);
    })
    .prefs({ abortEarly: true });
}

/** Adds a check of the parsed value to `rule`. */
export function refineRule<Value>(
  rule: Joi.AnySchema<Value>,
  isValid: (value: Value) => boolean,
  message: RuleMessage,
): Joi.AnySchema<Value> {
  return rule.custom((value: Value, helpers) =>
    isValid(value) ? value : createRuleError(helpers, message),
  );
}

/** Accepts a blank field, whose output is then null. */
export function buildOptionalRule<Value>(rule: Joi.AnySchema<Value>): Joi.AnySchema<Value | null> {
  return rule.optional().empty(Joi.string().trim().valid('', null)).default(null);
}

/** A hidden field is neither checked nor sent. */
export function requireWhenShown<Value>(
  isShown: boolean,
  rule: Joi.AnySchema<Value>,
): Joi.AnySchema<Value | undefined> {
  return isShown ? rule : Joi.any<undefined>().strip();
}

export function buildTextRule({
  minLength = 1,
  maxLength,
}: {
  minLength?: number;
  maxLength: number;
}) {
  const rule = buildParserRule(
    (text) => (text.length >= minLength ? text : null),
    (t) => t('ui.validation.tooShort', { minLength }),
  );
  return refineRule(
    rule,
    (text) => text.length <= maxLength,
    (t) => t('ui.validation.tooLong', { maxLength }),
  );
}

export function buildIntegerRule({ min, max }: { min: number; max: number }) {
  function parseInteger(text: string): number | null {
    const digits = normalizeDigits(text);
    const value = Number(digits);
    return /^\d+$/.test(digits) && value >= min && value <= max ? value : null;
  }
  return buildParserRule(parseInteger, (t) => t('ui.validation.integer', { min, max }));
}

/** The input is typed rupees and the output is paise. */
export function buildAmountRule({ minPaise = 1, maxPaise = Number.MAX_SAFE_INTEGER } = {}) {
  const rule = refineRule(
    buildParserRule(parseRupees, 'ui.validation.amount'),
    (amountPaise) => amountPaise >= minPaise,
    (t) => t('ui.validation.amountTooSmall', { minPaise }),
  );
  return refineRule(
    rule,
    (amountPaise) => amountPaise <= maxPaise,
    (t) => t('ui.validation.amountTooLarge', { maxPaise }),
  );
}

/** Requires a selection. Omit `values` when the options come from the server. */
export function buildChoiceRule<Value = string>(values?: readonly Value[]): Joi.AnySchema<Value> {
  return refineRule(
    Joi.any<Value>().required(),
    (value) => values?.includes(value) ?? (value !== '' && value !== null),
    'ui.validation.choice',
  );
}

export function buildMultiChoiceRule<Value>(values: readonly Value[]): Joi.AnySchema<Value[]> {
  return refineRule(
    Joi.any<Value[]>().required(),
    (selection) => selection.length > 0 && selection.every((value) => values.includes(value)),
    'ui.validation.multiChoice',
  );
}

export const NAME_RULE = buildTextRule({ maxLength: MAXIMUM_NAME_LENGTH });
export const REASON_RULE = buildTextRule({ minLength: 3, maxLength: MAXIMUM_REASON_LENGTH });
export const PHONE_RULE = buildParserRule(parsePhoneNumber, 'ui.validation.phone');
export const DATE_RULE = buildParserRule(parseDate, 'ui.validation.date');
/** The input is a typed percentage and the output is basis points. */
export const PERCENT_RULE = buildParserRule(parsePercent, 'ui.validation.invalid');
export const TIME_RULE = buildParserRule(parseTime, 'ui.validation.time');
export const CODE_RULE = buildParserRule(
  (text) => (text.length === CODE_LENGTH ? text : null),
  'ui.validation.code',
);
export const CONSENT_RULE = refineRule(
  Joi.any<boolean>().required(),
  (isChecked) => isChecked,
  'ui.validation.consent',
);
