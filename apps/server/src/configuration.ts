import type { ExpoPushOptions } from './adapters/expo-push-sender.ts';
import type { Msg91Options } from './adapters/msg91-code-sender.ts';
import type { S3Options } from './adapters/s3-file-store.ts';
import { SMTP_SECURITY_MODES, type SmtpOptions } from './adapters/smtp-mail-sender.ts';
import { RULES, splitList } from './configuration-rules.ts';
import {
  createEnvironmentReader,
  type Environment,
  type EnvironmentReader,
} from './environment-reader.ts';

const LOG_LEVELS = ['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'] as const;
const MAXIMUM_PORT = 65_535;
const MINIMUM_POOL_SIZE = 2;
const MAXIMUM_POOL_SIZE = 200;
const DEFAULT_SMTP_PORTS = { starttls: 587, tls: 465, none: 25 };

export interface Configuration {
  databaseUrl: string;
  databasePoolSize: number;
  host: string;
  port: number;
  trustedProxies: string[];
  logLevel: (typeof LOG_LEVELS)[number];
  metrics: { host: string; port: number };
  secrets: { tokenSecret: Buffer; encryptionKey: Buffer; gatewaySecret?: string };
  msg91: Msg91Options;
  expoPush: ExpoPushOptions;
  smtp: SmtpOptions;
  fileStorage: { type: 'disk'; directory: string } | ({ type: 's3' } & S3Options);
}

/** Throws one error that names every missing or invalid variable and quotes no value. */
export function parseConfiguration(environment: Environment): Configuration {
  const reader = createEnvironmentReader(environment);
  const configuration: Configuration = {
    databaseUrl: reader.readRequired('DATABASE_URL', RULES.databaseUrl),
    databasePoolSize:
      reader.readInteger('DATABASE_POOL_SIZE', MINIMUM_POOL_SIZE, MAXIMUM_POOL_SIZE) ?? 20,
    host: reader.readOptional('HOST', RULES.host) ?? '127.0.0.1',
    port: reader.readInteger('PORT', 0, MAXIMUM_PORT) ?? 3000,
    trustedProxies: readTrustedProxies(reader),
    logLevel: reader.readEnum('LOG_LEVEL', LOG_LEVELS) ?? 'info',
    metrics: {
      host: reader.readOptional('METRICS_HOST', RULES.host) ?? '127.0.0.1',
      port: reader.readInteger('METRICS_PORT', 0, MAXIMUM_PORT) ?? 9464,
    },
    secrets: readSecrets(reader),
    msg91: readMsg91Options(reader),
    expoPush: { accessToken: reader.readOptional('EXPO_ACCESS_TOKEN', RULES.token) },
    smtp: readSmtpOptions(reader),
    fileStorage: readFileStorage(reader),
  };
  throwIfInvalid(reader);
  return configuration;
}

export function parseDatabaseUrl(environment: Environment): string {
  const reader = createEnvironmentReader(environment);
  const databaseUrl = reader.readRequired('DATABASE_URL', RULES.databaseUrl);
  throwIfInvalid(reader);
  return databaseUrl;
}

function throwIfInvalid({ errors }: EnvironmentReader): void {
  if (errors.length > 0) {
    throw new Error(['Invalid configuration (see .env.example):', ...errors].join('\n- '));
  }
}

function readTrustedProxies(reader: EnvironmentReader): string[] {
  const proxyList = reader.readOptional('TRUSTED_PROXIES', RULES.proxyList);
  return proxyList === undefined ? [] : splitList(proxyList);
}

function readSecrets(reader: EnvironmentReader): Configuration['secrets'] {
  const tokenSecretHex = reader.readRequired('TOKEN_SECRET', RULES.secret);
  const encryptionKeyHex = reader.readRequired('ENCRYPTION_KEY', RULES.secret);
  if (tokenSecretHex !== '' && tokenSecretHex.toLowerCase() === encryptionKeyHex.toLowerCase()) {
    reader.errors.push('ENCRYPTION_KEY must differ from TOKEN_SECRET');
  }
  return {
    tokenSecret: Buffer.from(tokenSecretHex, 'hex'),
    encryptionKey: Buffer.from(encryptionKeyHex, 'hex'),
    gatewaySecret: reader.readOptional('RAZORPAY_WEBHOOK_SECRET', RULES.webhookSecret),
  };
}

function readMsg91Options(reader: EnvironmentReader): Msg91Options {
  return {
    baseUrl:
      reader.readOptional('MSG91_BASE_URL', RULES.secureOrigin) ?? 'https://control.msg91.com',
    authKey: reader.readRequired('MSG91_AUTH_KEY', RULES.token),
    templateId: reader.readRequired('MSG91_TEMPLATE_ID', RULES.token),
    codeVariable: reader.readOptional('MSG91_CODE_VARIABLE', RULES.token) ?? 'otp',
  };
}

function readSmtpOptions(reader: EnvironmentReader): SmtpOptions {
  const security = reader.readEnum('SMTP_SECURITY', SMTP_SECURITY_MODES) ?? 'starttls';
  return {
    host: reader.readRequired('SMTP_HOST', RULES.host),
    port: reader.readInteger('SMTP_PORT', 1, MAXIMUM_PORT) ?? DEFAULT_SMTP_PORTS[security],
    security,
    credentials: readSmtpCredentials(reader),
    from: reader.readRequired('MAIL_FROM', RULES.mailbox),
  };
}

function readSmtpCredentials(reader: EnvironmentReader): SmtpOptions['credentials'] {
  const username = reader.readOptional('SMTP_USERNAME');
  const password = reader.readOptional('SMTP_PASSWORD');
  if (username && password) return { username, password };
  if (username) reader.errors.push('SMTP_PASSWORD is missing; SMTP_USERNAME requires it');
  if (password) reader.errors.push('SMTP_USERNAME is missing; SMTP_PASSWORD requires it');
  return undefined;
}

function readFileStorage(reader: EnvironmentReader): Configuration['fileStorage'] {
  if (reader.readEnum('FILE_STORAGE', ['disk', 's3']) !== 's3') {
    return { type: 'disk', directory: reader.readRequired('FILE_DIRECTORY', RULES.absolutePath) };
  }
  return {
    type: 's3',
    endpoint: reader.readRequired('S3_ENDPOINT', RULES.httpUrl),
    region: reader.readRequired('S3_REGION', RULES.token),
    bucket: reader.readRequired('S3_BUCKET', RULES.token),
    credentials: {
      accessKeyId: reader.readRequired('S3_ACCESS_KEY_ID', RULES.token),
      secretAccessKey: reader.readRequired('S3_SECRET_ACCESS_KEY', RULES.token),
    },
  };
}
