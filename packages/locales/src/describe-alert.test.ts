import { expect, test } from 'vitest';

import { describeAlert } from './describe-alert.ts';
import { getTranslator } from './i18n.ts';

test('asks for an update of the app when the alert type is unknown', () => {
  const { body } = describeAlert(getTranslator('en'), { type: 'futureType', parameters: {} });

  expect(body).toBe('Update the app to read this message.');
});
