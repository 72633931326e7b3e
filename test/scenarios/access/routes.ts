import { buildOpenApiDocument } from '@chit/server/http/openapi.ts';

const { paths } = await buildOpenApiDocument();

/** Every HTTP route, read from the OpenAPI document so that a new route is tested at once. */
export const ROUTES = Object.entries(paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => ({
    name: `${method.toUpperCase()} ${path}`,
    method: method.toUpperCase(),
    path,
    access: operation['x-access'],
    parameters: (operation.parameters ?? []).filter((parameter) => parameter.in !== 'header'),
    bodySchema: operation.requestBody?.content['application/json'].schema,
  })),
);

export type Route = (typeof ROUTES)[number];

/** Returns `[name, route]` pairs for `test.each`. */
export function listRouteCases(isIncluded: (route: Route) => boolean) {
  return ROUTES.filter(isIncluded).map((route) => [route.name, route] as const);
}
