import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import { Type } from 'typebox';

import type { Context } from '../context.ts';
import { registerRoutes } from '../modules/routes.ts';
import type { App } from './app.ts';

const ErrorResponse = {
  description: 'A refusal or a failure. `details` fills in the user message of `code`.',
  $ref: 'ErrorBody#',
};

const ErrorBody = Type.Object(
  {
    code: Type.String(),
    message: Type.String(),
    details: Type.Object({}, { additionalProperties: Type.Union([Type.String(), Type.Number()]) }),
  },
  { $id: 'ErrorBody' },
);

/** Describes every route from its schemas. It needs no database, as no handler runs. */
export async function buildOpenApiDocument() {
  const app: App = Fastify({ exposeHeadRoutes: false });
  app.setValidatorCompiler(() => () => true);
  app.setSerializerCompiler(() => JSON.stringify);
  app.addSchema(ErrorBody);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Chit Fund API', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    refResolver: { buildLocalReference: () => 'ErrorBody' },
    transform: ({ schema, url, route }) => ({
      url,
      schema: {
        ...schema,
        'x-access': route.config?.access,
        security: route.config?.access === 'public' ? [] : [{ accessToken: [] }],
        response: { ...(schema.response as object), default: ErrorResponse },
      },
    }),
  });
  registerRoutes(app, {} as Context);
  await app.ready();
  return app.swagger();
}
