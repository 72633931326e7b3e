import { isApiRelativePath } from './api-client';

test.each(['/files/4f1c-9a', '/ledger/statement.pdf?from=2027-01-09&type=Dividend'])(
  'accepts %s as an API path',
  (path) => expect(isApiRelativePath(path)).toBe(true),
);

test.each([
  'https://other.test/a',
  '//other.test/a',
  '.other.test/a',
  '@other.test/a',
  '/../a',
  '/%2e%2e/a',
  '',
])('rejects "%s" as an API path', (path) => expect(isApiRelativePath(path)).toBe(false));
