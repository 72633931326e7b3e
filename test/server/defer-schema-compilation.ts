import type { App } from '@chit/server/http/app.ts';
import { SerializerSelector } from '@fastify/fast-json-stringify-compiler';

function createLazyCompiler(compileSchema) {
  return (route) => {
    let applySchema;
    return (data) => {
      applySchema ??= compileSchema(route);
      return applySchema(data);
    };
  };
}

/** Compiles a route's schemas at its first request, because a test calls few of the routes. */
export function deferSchemaCompilation(app: App) {
  const buildSerializerCompiler = SerializerSelector();
  app.setValidatorCompiler(createLazyCompiler(app.validatorCompiler));
  app.setSerializerCompiler(createLazyCompiler(buildSerializerCompiler()));
}
