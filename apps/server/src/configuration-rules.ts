import { isIP } from 'node:net';
import path from 'node:path';

import { Type } from 'typebox';

import type { VariableRule } from './environment-reader.ts';

/** A random secret has about 29 of 31; fewer than 20 occur with a probability below 1e-8. */
const MINIMUM_DISTINCT_DELTA_COUNT = 20;
const PROXY_RANGE_NAMES = ['loopback', 'linklocal', 'uniquelocal'];
const EMAIL_ADDRESS_PATTERN = '[^\\s@<>]+@[^\\s@<>]+\\.[^\\s@<>]+';

function createUrlSchema(pattern: string) {
  return Type.Refine(Type.String({ pattern }), (url) => URL.canParse(url));
}

/** Repeated patterns and counting sequences have few distinct deltas between adjacent bytes. */
function hasSufficientEntropy(secretHex: string): boolean {
  const bytes = Buffer.from(secretHex, 'hex');
  const deltas = bytes.subarray(1).map((byte, index) => byte - bytes.readUInt8(index));
  return new Set(deltas).size >= MINIMUM_DISTINCT_DELTA_COUNT;
}

/** Rejects a prefix length of 0, with which any client could forge X-Forwarded-For. */
function isProxyRange(range: string): boolean {
  if (PROXY_RANGE_NAMES.includes(range) || isIP(range) !== 0) return true;
  const [, address = '', prefixLength] = /^(.+)\/([1-9]\d*)$/.exec(range) ?? [];
  const ipVersion = isIP(address);
  return ipVersion !== 0 && Number(prefixLength) <= (ipVersion === 4 ? 32 : 128);
}

export function splitList(commaSeparatedList: string): string[] {
  return commaSeparatedList.split(',').map((item) => item.trim());
}

export const RULES = {
  databaseUrl: {
    schema: createUrlSchema('^postgres(ql)?://'),
    requirement: 'a postgres:// URL',
  },
  httpUrl: {
    schema: createUrlSchema('^https?://'),
    requirement: 'an http:// or https:// URL',
  },
  secureOrigin: {
    schema: createUrlSchema('^(https://[^/]+|http://(127\\.0\\.0\\.1|localhost)(:\\d+)?)/?$'),
    requirement: 'an https:// URL without a path (http:// only for 127.0.0.1 and localhost)',
  },
  host: {
    schema: Type.Union([Type.String({ pattern: '^[\\w.-]+$' }), Type.String({ format: 'ipv6' })]),
    requirement: 'a host name or an IP address, without a port',
  },
  proxyList: {
    schema: Type.Refine(Type.String(), (list) => splitList(list).every(isProxyRange)),
    requirement: `a comma-separated list of IP addresses, CIDR ranges other than /0, or ${PROXY_RANGE_NAMES.join(', ')}`,
  },
  secret: {
    schema: Type.Refine(Type.String({ pattern: '^[0-9a-fA-F]{64}$' }), hasSufficientEntropy),
    requirement: '32 random bytes as 64 hexadecimal digits (openssl rand -hex 32)',
  },
  token: {
    schema: Type.String({ pattern: '^[!-~]+$' }),
    requirement: 'printable ASCII without spaces',
  },
  webhookSecret: {
    schema: Type.String({ minLength: 16 }),
    requirement: 'at least 16 characters long',
  },
  mailbox: {
    schema: Type.String({ pattern: `^(${EMAIL_ADDRESS_PATTERN}|.+ <${EMAIL_ADDRESS_PATTERN}>)$` }),
    requirement: 'an email address, or "Name <address>"',
  },
  absolutePath: {
    schema: Type.Refine(Type.String(), (value) => path.isAbsolute(value)),
    requirement: 'an absolute path',
  },
} satisfies Record<string, VariableRule>;
