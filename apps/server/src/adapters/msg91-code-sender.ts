import { Type } from 'typebox';
import Value from 'typebox/value';

import { callService } from './call-service.ts';
import type { CodeSender } from './code-sender.ts';

export interface Msg91Options {
  /** The origin of the API, for example `https://control.msg91.com`. */
  baseUrl: string;
  authKey: string;
  /** MSG91's id of the template that is registered under DLT. */
  templateId: string;
  /** The name of the template variable that receives the code. */
  codeVariable: string;
  timeoutMs?: number;
}

const DEFAULT_TIMEOUT_MS = 8000;
const MAXIMUM_REASON_LENGTH = 200;

const SuccessResponse = Type.Object({ type: Type.Literal('success') });

export function createMsg91CodeSender(options: Msg91Options): CodeSender {
  const { baseUrl, authKey, templateId, codeVariable, timeoutMs = DEFAULT_TIMEOUT_MS } = options;

  return {
    async sendCode({ phone, code }) {
      const { ok, status, body } = await callService('MSG91 request', async () => {
        const response = await fetch(new URL('/api/v5/flow', baseUrl), {
          method: 'POST',
          headers: { authkey: authKey, 'content-type': 'application/json' },
          body: JSON.stringify({
            template_id: templateId,
            recipients: [{ mobiles: phone.replace('+', ''), [codeVariable]: code }],
          }),
          // fetch would forward the authkey header to the target of a redirect.
          redirect: 'error',
          signal: AbortSignal.timeout(timeoutMs),
        });
        return { ok: response.ok, status: response.status, body: await response.text() };
      });

      // MSG91 also reports errors with status 200.
      if (!ok || !isSuccessResponse(body)) {
        throw new Error(
          `MSG91 rejected the message (HTTP ${status}): ${redactBody(body, authKey)}`,
        );
      }
    },
  };
}

function isSuccessResponse(body: string): boolean {
  try {
    return Value.Check(SuccessResponse, JSON.parse(body));
  } catch {
    return false;
  }
}

/** An error response can quote the request, including its key, code and phone number. */
function redactBody(body: string, authKey: string): string {
  return body
    .replaceAll(authKey, '[redacted]')
    .replaceAll(/\d{4,}/g, '[redacted]')
    .slice(0, MAXIMUM_REASON_LENGTH);
}
