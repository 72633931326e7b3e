import { expect, test } from 'vitest';

import { createOperator } from '../../factories/users.ts';
import { setUpTestServer } from '../../server/set-up-test-server.ts';
import { createSeededRandom } from '../../support/seeded-random.ts';
import { createOwnedResources } from './owned-resources.ts';
import { listRouteCases, ROUTES, type Route } from './routes.ts';
import { buildSampleInput, sendInput } from './sample-requests.ts';

const SEED = Number(process.env.INPUT_SEED ?? 1);
const MUTATIONS_PER_FIELD = Number(process.env.INPUT_MUTATION_COUNT ?? 5);
const JSON_HEADERS = { 'content-type': 'application/json' };

// prettier-ignore
const UNUSUAL_VALUES = [
  null, true, -1, 0, 1.5, 2 ** 31, 2 ** 53, 1e308, [], {}, [[null]], '', ' ', '\u0000', 'a\ud800',
  "'; drop table users; --", '%_\\', '{{x}} $t(x)', 'x'.repeat(5000), '9'.repeat(15), '9'.repeat(40),
  'SV-1 99999999999', '٣٤٥', '0000-01-01', '1900-01-01', '2027-02-30', '2099-12-31',
  '2027-06-30T23:59:60Z', '9999-12-31T23:59:59Z', '00000000-0000-0000-0000-000000000000',
];

const server = await setUpTestServer({ gatewaySecret: 'a secret that turns the callback on' });
const { owner, ids } = await createOwnedResources(server);
const operator = await createOperator(server);

const getCaller = ({ access }: Route) => (access === 'operator' ? operator : owner);

/** Returns copies of a valid input, each with one field replaced by an unusual value. */
function listMutations(route: Route) {
  const random = createSeededRandom(SEED * ROUTES.length + ROUTES.indexOf(route));
  const input = buildSampleInput(route, ids);
  const fields = [
    ...route.parameters.map(({ name }) => ['parameters', name]),
    ...Object.keys(route.bodySchema?.properties ?? {}).map((name) => ['body', name]),
  ];
  return fields.flatMap(([part, name]) =>
    Array.from({ length: MUTATIONS_PER_FIELD }, () => ({
      ...input,
      [part]: { ...input[part], [name]: random.pickItem(UNUSUAL_VALUES) },
    })),
  );
}

/** Returns the path of each string, array or number in `schema` that has no upper limit. */
function listUnboundedPaths(schema, path: string): string[] {
  const children = Object.entries(
    schema.properties ?? (schema.items ? { items: schema.items } : {}),
  );
  const isFixedLength = /^\^[^*+]*\$$/.test(schema.pattern ?? '') || schema.format === 'date';
  const limits = {
    string: schema.maxLength ?? schema.enum ?? (isFixedLength || undefined),
    array: schema.maxItems,
    integer: schema.maximum,
    number: schema.maximum,
  };
  const isUnbounded = [schema.type]
    .flat()
    .some((type) => type in limits && limits[type] === undefined);
  return [
    ...(isUnbounded ? [path] : []),
    ...children.flatMap(([name, child]) => listUnboundedPaths(child, `${path}.${name}`)),
  ];
}

test('limits every string, list and number that a route accepts', () => {
  const unboundedPaths = ROUTES.flatMap(({ name, parameters, bodySchema = {} }) => [
    ...parameters.flatMap((parameter) =>
      listUnboundedPaths(parameter.schema, `${name} ${parameter.name}`),
    ),
    ...listUnboundedPaths(bodySchema, `${name} body`),
  ]);

  expect(unboundedPaths).toEqual([]);
});

test.each(listRouteCases(({ bodySchema }) => bodySchema))(
  '%s returns a 4xx for a malformed body',
  async (_name, route) => {
    const { parameters } = buildSampleInput(route, ids);
    const deepBody = `${'['.repeat(30_000)}${']'.repeat(30_000)}`;

    for (const body of ['', '{', 'null', '{"__proto__":{}}', deepBody, ' '.repeat(100_000)]) {
      const { status } = await sendInput(
        getCaller(route),
        route,
        { parameters, body },
        JSON_HEADERS,
      );
      expect([400, 413], body.slice(0, 20)).toContain(status);
    }
  },
);

test.each(listRouteCases(({ bodySchema, parameters }) => bodySchema || parameters.length > 0))(
  '%s returns no 5xx for an unusual value',
  async (_name, route) => {
    for (const input of listMutations(route)) {
      const { status } = await sendInput(getCaller(route), route, input);
      expect.soft(status, JSON.stringify(input).slice(0, 500)).toBeLessThan(500);
    }
  },
);
