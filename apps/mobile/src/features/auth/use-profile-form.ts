import { isAdult, toBusinessDate } from '@chit/domain';
import Joi from 'joi';

import type { User } from '../../session';
import {
  buildOptionalRule,
  buildParserRule,
  DATE_RULE,
  formatDateInput,
  NAME_RULE,
  refineRule,
  useValidatedForm,
} from '../../ui';

const EMAIL_SCHEMA = Joi.string().email({ tlds: false, allowUnicode: false });

function parseEmail(text: string): string | null {
  return EMAIL_SCHEMA.validate(text).error ? null : text;
}

const PROFILE_RULES = {
  name: NAME_RULE,
  dateOfBirth: refineRule(
    DATE_RULE,
    (date) => isAdult(date, toBusinessDate(new Date())),
    'errors.UNDER_AGE',
  ),
  email: buildOptionalRule(buildParserRule(parseEmail, 'auth.profile.invalidEmail')),
};

export type ProfileForm = ReturnType<typeof useProfileForm>;

/** The form of `ProfileFields`. Its output is a body for PATCH /me. */
export function useProfileForm({ name, dateOfBirth, email }: User) {
  return useValidatedForm(PROFILE_RULES, {
    name: name ?? '',
    dateOfBirth: dateOfBirth === null ? '' : formatDateInput(dateOfBirth),
    email: email ?? '',
  });
}
