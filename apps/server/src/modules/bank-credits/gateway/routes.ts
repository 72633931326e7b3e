import type { Context } from '../../../context.ts';
import { ApiError } from '../../../errors/api-error.ts';
import type { App } from '../../../http/app.ts';
import { EmptyResponse } from '../../../http/schemas.ts';
import { isValidHmac } from '../../../security/hmac.ts';
import { parseCallback } from './parse-callback.ts';
import { receiveTransfer } from './receive-transfer.ts';

export function registerGatewayRoutes(app: App, context: Context): void {
  // The signature covers the raw bytes, so this scope replaces the JSON parser.
  app.register((scope: App, _options, done) => {
    scope.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_, body, onParsed) =>
      onParsed(null, body),
    );

    scope.post(
      '/callbacks/razorpay',
      {
        config: { access: 'public' },
        schema: {
          description: 'X-Razorpay-Signature must be the hex HMAC-SHA256 of the raw body.',
          response: { 200: EmptyResponse },
        },
      },
      async ({ body, headers }) => {
        const { gatewaySecret } = context.secrets;
        if (gatewaySecret === undefined) {
          throw new ApiError('NOT_FOUND', 'the gateway callback is disabled');
        }
        const signature = String(headers['x-razorpay-signature']);
        if (!Buffer.isBuffer(body) || !isValidHmac(gatewaySecret, body, signature)) {
          throw new ApiError('UNAUTHENTICATED', 'X-Razorpay-Signature does not match the body');
        }
        const transfer = parseCallback(body);
        if (transfer !== null) await receiveTransfer(context, transfer);
        return {};
      },
    );
    done();
  });
}
