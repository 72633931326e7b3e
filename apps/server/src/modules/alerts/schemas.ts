import { ALERT_KINDS } from '@chit/domain';
import { Type } from 'typebox';

import { createPageSchema } from '../../http/pagination.ts';
import { createEnumSchema, createNullableSchema, Instant } from '../../http/schemas.ts';

const AlertId = Type.Integer({ minimum: 1, maximum: Number.MAX_SAFE_INTEGER });

export const AlertParameters = Type.Object({ alertId: AlertId });
export const ReadAllInput = Type.Object({ lastAlertId: AlertId });

/** The format is checked here, because one malformed token fails a whole request to Expo. */
export const PushTokenInput = Type.Object({
  token: Type.String({ maxLength: 100, pattern: '^Expo(nent)?PushToken\\[[\\w-]+\\]$' }),
});

export const Alert = Type.Object({
  id: AlertId,
  kind: createEnumSchema(ALERT_KINDS),
  type: Type.String(),
  parameters: Type.Unsafe<unknown>({ type: 'object', additionalProperties: true }),
  path: Type.String(),
  createdAt: Instant,
  readAt: createNullableSchema(Instant),
});

export const AlertPage = createPageSchema(Alert);
