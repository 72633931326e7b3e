import { randomUUID } from 'node:crypto';

import { createJsonResponse, startHttpService } from './http-service.ts';

const ACCOUNT = {
  authKey: 'localMsg91AuthKey',
  templateId: 'localTemplateId',
  codeVariable: 'otp',
};

/** MSG91 can report an error with status 200. */
const createErrorResponse = (message: string) =>
  createJsonResponse(200, { type: 'error', message });

/** Serves MSG91's flow API. */
export async function startMsg91Service() {
  const messages: { phone: string; code: string }[] = [];

  const service = await startHttpService(({ method, path, headers, body }) => {
    if (method !== 'POST' || path !== '/api/v5/flow') return { status: 404 };
    if (headers.authkey !== ACCOUNT.authKey) return createErrorResponse('Authentication failure');

    const flow = JSON.parse(body.toString());
    if (flow.template_id !== ACCOUNT.templateId) return createErrorResponse('Invalid template');

    for (const recipient of flow.recipients) {
      messages.push({ phone: `+${recipient.mobiles}`, code: recipient[ACCOUNT.codeVariable] });
    }
    return createJsonResponse(200, { type: 'success', message: randomUUID() });
  });

  return {
    ...service,
    messages,
    adapterOptions: { baseUrl: service.url, ...ACCOUNT },
    environment: {
      MSG91_BASE_URL: service.url,
      MSG91_AUTH_KEY: ACCOUNT.authKey,
      MSG91_TEMPLATE_ID: ACCOUNT.templateId,
      MSG91_CODE_VARIABLE: ACCOUNT.codeVariable,
    },
  };
}
