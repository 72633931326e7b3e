import type { App } from '@chit/server/http/app.ts';
import { compileValidator } from '@chit/server/http/validator.ts';
import { SerializerSelector } from '@fastify/fast-json-stringify-compiler';

function createLazyCompiler(compileSchema) {
  const functionsByKey = new Map();
  return (route) => {
    const key = `${route.method} ${route.url} ${route.httpPart ?? route.httpStatus}`;
    return (data) => {
      if (!functionsByKey.has(key)) functionsByKey.set(key, compileSchema(route));
      return functionsByKey.get(key)(data);
    };
  };
}

const buildSerializerCompiler = SerializerSelector();
const compileValidatorLazily = createLazyCompiler(compileValidator);
const compileSerializerLazily = createLazyCompiler(buildSerializerCompiler());

/** Compiles a route's schemas at its first request, once for all the servers of this process. */
export function deferSchemaCompilation(app: App) {
  app.setValidatorCompiler(compileValidatorLazily);
  app.setSerializerCompiler(compileSerializerLazily);
}
