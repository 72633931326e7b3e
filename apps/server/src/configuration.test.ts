import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { inspect, parseEnv } from 'node:util';

import { describe, expect, test } from 'vitest';

import { parseConfiguration } from './configuration.ts';

const createSecret = (seed) => hash('sha256', String(seed));

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://chit:password@database.example:5432/chit',
  TOKEN_SECRET: createSecret('token'),
  ENCRYPTION_KEY: createSecret('encryption'),
  MSG91_AUTH_KEY: 'authKey',
  MSG91_TEMPLATE_ID: 'templateId',
  SMTP_HOST: 'smtp.example',
  MAIL_FROM: 'Example Chits <receipts@example.com>',
  FILE_DIRECTORY: '/var/lib/chit/files',
};

const S3_VARIABLES = {
  S3_ENDPOINT: 'https://s3.example',
  S3_REGION: 'ap-south-1',
  S3_BUCKET: 'chit-files',
  S3_ACCESS_KEY_ID: 'keyId',
  S3_SECRET_ACCESS_KEY: 'secret/key+',
};

const parseWithOverrides = (overrides) =>
  parseConfiguration({ ...REQUIRED_VARIABLES, ...overrides });

function getParseError(environment) {
  try {
    parseConfiguration(environment);
  } catch (error) {
    return error;
  }
  throw new Error('parseConfiguration accepted the environment');
}

const listInvalidVariables = (environment) =>
  getParseError(environment).message.match(/(?<=^- )\w+/gm);

describe('a valid environment', () => {
  test('defaults to loopback, no trusted proxy and encrypted connections', () => {
    expect(parseConfiguration(REQUIRED_VARIABLES)).toMatchObject({
      host: '127.0.0.1',
      metrics: { host: '127.0.0.1' },
      trustedProxies: [],
      msg91: { baseUrl: 'https://control.msg91.com' },
      smtp: { security: 'starttls', port: 587 },
    });
  });

  test.each([
    [{ PORT: '8080' }, { port: 8080 }],
    [{ PORT: '' }, { port: 3000 }],
    [{ HOST: '::' }, { host: '::' }],
    [
      { TRUSTED_PROXIES: '10.0.0.0/8, ::1,loopback' },
      { trustedProxies: ['10.0.0.0/8', '::1', 'loopback'] },
    ],
    [{ MSG91_BASE_URL: 'http://127.0.0.1:4000' }, { msg91: { baseUrl: 'http://127.0.0.1:4000' } }],
    [{ SMTP_SECURITY: 'tls' }, { smtp: { port: 465 } }],
    [
      { SMTP_USERNAME: 'user', SMTP_PASSWORD: 'a b' },
      { smtp: { credentials: { username: 'user', password: 'a b' } } },
    ],
  ])('parses %j', (overrides, expected) => {
    expect(parseWithOverrides(overrides)).toMatchObject(expected);
  });

  test('selects S3 storage without FILE_DIRECTORY', () => {
    const { fileStorage } = parseWithOverrides({
      FILE_STORAGE: 's3',
      FILE_DIRECTORY: '',
      ...S3_VARIABLES,
    });

    expect(fileStorage).toEqual({
      type: 's3',
      endpoint: 'https://s3.example',
      region: 'ap-south-1',
      bucket: 'chit-files',
      credentials: { accessKeyId: 'keyId', secretAccessKey: 'secret/key+' },
    });
  });

  test('accepts and decodes each of 1,000 pseudorandom keys', () => {
    const keys = Array.from({ length: 1000 }, (_, index) => createSecret(index));

    const configurations = keys.map((key) => parseWithOverrides({ ENCRYPTION_KEY: key }));

    expect(configurations.map(({ secrets }) => secrets.encryptionKey.toString('hex'))).toEqual(
      keys,
    );
  });
});

describe('an invalid environment', () => {
  test('names every missing variable in one error', () => {
    expect(listInvalidVariables({})).toEqual(Object.keys(REQUIRED_VARIABLES));
  });

  test('names every missing S3 variable when FILE_STORAGE is s3', () => {
    const environment = { ...REQUIRED_VARIABLES, FILE_STORAGE: 's3' };

    expect(listInvalidVariables(environment)).toEqual(Object.keys(S3_VARIABLES));
  });

  test.each([
    ['DATABASE_URL', 'mysql://database.example/chit'],
    ['DATABASE_URL', 'postgres://chit:pass/word@database.example/chit'],
    ['DATABASE_POOL_SIZE', '0'],
    ['PORT', '65536'],
    ['METRICS_PORT', '80.5'],
    ['TRUSTED_PROXIES', 'true'],
    ['TRUSTED_PROXIES', '10.0.0.1,0.0.0.0/0'],
    ['TRUSTED_PROXIES', '10.0.0.0/33'],
    ['LOG_LEVEL', 'verbose'],
    ['TOKEN_SECRET', createSecret('short').slice(2)],
    ['TOKEN_SECRET', '0'.repeat(64)],
    ['TOKEN_SECRET', '0123456789abcdef'.repeat(4)],
    ['ENCRYPTION_KEY', createSecret('half').slice(32).repeat(2)],
    ['ENCRYPTION_KEY', '000102030405060708090a0b0c0d0e0f101112131415161718191a1b1c1d1e1f'],
    ['RAZORPAY_WEBHOOK_SECRET', 'secret'],
    ['MSG91_BASE_URL', 'http://localhost.example'],
    ['MSG91_AUTH_KEY', 'authKey\n'],
    ['SMTP_HOST', 'smtp.example:587'],
    ['MAIL_FROM', 'Example Chits'],
    ['FILE_STORAGE', 'memory'],
    ['FILE_DIRECTORY', 'files'],
  ])('rejects %s=%j', (name, value) => {
    expect(listInvalidVariables({ ...REQUIRED_VARIABLES, [name]: value })).toEqual([name]);
  });

  test('rejects equal secrets regardless of letter case', () => {
    const overrides = { ENCRYPTION_KEY: REQUIRED_VARIABLES.TOKEN_SECRET.toUpperCase() };

    expect(() => parseWithOverrides(overrides)).toThrow('must differ from TOKEN_SECRET');
  });

  test.each([
    ['SMTP_USERNAME', 'SMTP_PASSWORD'],
    ['SMTP_PASSWORD', 'SMTP_USERNAME'],
  ])('rejects %s without %s', (presentName, missingName) => {
    const environment = { ...REQUIRED_VARIABLES, [presentName]: 'value' };

    expect(listInvalidVariables(environment)).toEqual([missingName]);
  });

  test('quotes no value in the error', () => {
    const entries = Object.keys(REQUIRED_VARIABLES).map((name) => [name, 'confidential value']);

    const error = getParseError(Object.fromEntries(entries));

    expect(inspect(error)).not.toContain('confidential');
  });
});

describe('.env.example', () => {
  const exampleText = readFileSync(new URL('../../../.env.example', import.meta.url), 'utf8');
  const exampleVariables = parseEnv(exampleText.replaceAll(/^#(?=\w+=)/gm, ''));

  test('states the actual defaults', () => {
    const configuration = parseConfiguration({ ...exampleVariables, ...REQUIRED_VARIABLES });

    expect(configuration).toEqual(parseConfiguration(REQUIRED_VARIABLES));
  });

  test('supplies no value for a required variable', () => {
    expect(listInvalidVariables(exampleVariables)).toEqual(Object.keys(REQUIRED_VARIABLES));
  });
});
