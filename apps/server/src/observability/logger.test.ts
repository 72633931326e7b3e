import { expect, test } from 'vitest';

import { createLogger } from './logger.ts';

function logError(error: Error) {
  const lines = [];
  createLogger('info', { write: (line) => lines.push(line) }).error(error);
  return lines.join();
}

test.each([
  ['phone number', '+919876543210'],
  ['account number', '50100123454821'],
  ['PAN', 'ABCPE1234F'],
])('masks a %s in an error message', (_name, value) => {
  const output = logError(new Error(`invalid input syntax: "${value}"`));

  expect(output).not.toContain(value);
});

test("omits a database error's detail", () => {
  const error = Object.assign(new Error('check violated'), { detail: 'Failing row (Lakshmi)' });

  expect(logError(error)).not.toContain('Lakshmi');
});

test('keeps an id whose segments are all digits', () => {
  const id = '12345678-1234-4234-8234-123456789012';

  expect(logError(new Error(`payment ${id} has no user`))).toContain(id);
});
