import { randomUUID } from 'node:crypto';

import type { Route } from './routes.ts';

type Values = Record<string, unknown>;

const SAMPLES_BY_FORMAT = {
  date: '2027-01-09',
  'date-time': '2027-01-12T12:30:00.000Z',
  email: 'sample@example.com',
};
const STRING_SAMPLES = ['Sample', '123456', randomUUID(), 'a'.repeat(64), 'ExponentPushToken[a]'];

/** Returns a value that `schema` accepts. A property named in `values` takes that value. */
function buildSample(schema, values: Values) {
  const types = [schema.type].flat();
  if (types.includes('null')) return null;
  if (schema.enum) return schema.enum[0];
  switch (types[0]) {
    case 'object':
      return buildObjectSample(schema, values);
    case 'array':
      return Array.from({ length: schema.minItems ?? 0 }, () => buildSample(schema.items, values));
    case 'boolean':
      return true;
    case 'string': {
      const pattern = new RegExp(schema.pattern ?? '', 'u');
      return SAMPLES_BY_FORMAT[schema.format] ?? STRING_SAMPLES.find((text) => pattern.test(text));
    }
    default:
      return schema.minimum ?? 1;
  }
}

function buildObjectSample({ properties, required = [] }, values: Values) {
  const names = Object.keys(properties).filter((name) => name in values || required.includes(name));
  return Object.fromEntries(
    names.map((name) => [name, values[name] ?? buildSample(properties[name], values)]),
  );
}

/** Returns path and query parameters and a body that pass the route's validation. */
export function buildSampleInput({ parameters, bodySchema }: Route, values: Values) {
  const parameterSchema = {
    properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
    required: parameters.filter(({ required }) => required).map(({ name }) => name),
  };
  return {
    parameters: buildObjectSample(parameterSchema, values),
    body: bodySchema && buildSample(bodySchema, values),
  };
}

export function sendInput({ api }, route: Route, { parameters, body }, headers?: Values) {
  const query = new URLSearchParams(parameters);
  const path = route.path.replaceAll(/\{(\w+)\}/g, (_placeholder, name) => {
    const value = query.get(name);
    query.delete(name);
    return encodeURIComponent(value);
  });
  return api.sendRequest(route.method, `${path}?${query}`, body, headers);
}

export function sendSample(client, route: Route, values: Values) {
  return sendInput(client, route, buildSampleInput(route, values));
}
