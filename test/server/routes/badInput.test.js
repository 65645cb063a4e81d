import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { routes } from '../../../server/routes/table.js';
import { clientOf, refusalOf } from '../support/client.js';
import { exampleRequests } from '../support/endpoints.js';
import { alert, heartbeat, resolved, resultOf, sale, saleStart, START, voidOf } from '../support/events.js';
import { testServer } from '../support/server.js';

const server = testServer();
let site;
let endpoints;
beforeEach(async () => {
  const examples = await exampleRequests(server);
  site = examples.site;
  endpoints = routes.map(({ method, path }) => {
    const name = `${method} ${path}`;
    const { id, input } = examples.requests[name];
    const caller = path.startsWith('/gateway') ? site.gateway : server.admin;
    const send = async (sent, sentId = id) => ({
      name,
      ...(await refusalOf(caller.call(name.replace(':id', sentId), sent))),
    });
    return { name, id, input, send, isQuery: method === 'GET' };
  });
});

const withBodies = () => endpoints.filter(({ input, isQuery }) => input && !isQuery);

// As JSON text, since some of these cannot be made by JSON.stringify.
const DEEP = '['.repeat(20_000) + ']'.repeat(20_000);
const NEVER_VALID = [DEEP, '[{"toString":1}]', '1e999', '-9007199254740993', `"${'9'.repeat(5000)}x"`];
const UNSTORABLE = ['"a\\u0000b"', '"a\\ud800"'];
const withField = (input, field, json) => JSON.stringify({ ...input, [field]: '<>' }).replace('"<>"', () => json);

const anyValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.double(),
  fc.maxSafeInteger(),
  fc.constantFrom('', '\0', '__proto__', "'; --", '?', '{a,"b"}', '\\', 'NULL', 0, -1, true),
);

test('a body field of the wrong type, size or depth, or with a NUL, is refused by name', async () => {
  for (const { name, input, send } of withBodies()) {
    for (const field of Object.keys(input)) {
      // A password is only ever hashed, and each item of a gateway's list is judged on its own.
      const values = [...NEVER_VALID, ...(/password/i.test(field) ? [] : UNSTORABLE)].filter(
        (json) => field !== 'events' || json[0] !== '[',
      );
      for (const json of values) {
        const { status, fields = {} } = await send(withField(input, field, json));
        const named = Object.keys(fields).some((path) => path.split('.')[0] === field);
        expect([name, field, json.slice(0, 20), status, named]).toEqual([name, field, json.slice(0, 20), 400, true]);
      }
    }
  }
});

test('a query field that is repeated, huge or holds a NUL is refused by name', async () => {
  for (const { name, input, send } of endpoints.filter((endpoint) => endpoint.isQuery && endpoint.input)) {
    for (const field of Object.keys(input)) {
      for (const value of [`1&${field}=2`, 'a%00b', '9'.repeat(400)]) {
        expect(await send(`${field}=${value}`)).toMatchObject({
          name,
          status: 400,
          fields: { [field]: expect.any(String) },
        });
      }
    }
  }
});

test('a body that is no JSON object is a 400, and an oversize one a 413', async () => {
  for (const { name, send } of withBodies()) {
    for (const body of ['{"a":', 'null', '"text"', '\0', DEEP])
      expect(await send(body)).toMatchObject({ name, status: 400, code: 'invalid' });
    expect(await send({ padding: 'x'.repeat(1024 * 1024) })).toMatchObject({ name, status: 413, code: 'too_large' });
  }
});

test('an id that is malformed or unknown is a 404, and an undecodable one a 400', async () => {
  for (const { name, input, send } of endpoints.filter(({ id }) => id)) {
    for (const id of ['1', '%00', randomUUID()])
      expect(await send(input, id)).toMatchObject({ name, status: 404, code: 'not_found' });
    expect(await send(input, '%E0%A4')).toMatchObject({ name, status: 400, code: 'invalid' });
  }
});

test('an encoding that is unknown or false is a 400', async () => {
  for (const encoding of ['gzip', 'morse']) {
    const client = clientOf(server, site.gateway.token, { 'Content-Encoding': encoding });
    expect(await refusalOf(client.call('POST /gateway/events', { events: [] }))).toMatchObject({
      status: 400,
      code: 'invalid',
    });
  }
});

test('no value in any field of any endpoint causes a server error', async () => {
  for (const { input = {}, send, isQuery } of endpoints) {
    for (const field of Object.keys(input).filter((name) => name !== 'wait')) {
      const property = fc.asyncProperty(anyValue, async (value) => {
        const sent = isQuery && typeof value !== 'string' ? JSON.stringify(value) : value;
        expect(await send({ ...input, [field]: sent })).not.toMatchObject({
          code: expect.stringMatching(/internal|unavailable/),
        });
      });
      await fc.assert(property, { seed: field.length, numRuns: 8, endOnFailure: true });
    }
  }
});

test('no value in any field of an event fails its batch or a later read', async () => {
  const optional = {
    grade: 'a',
    amount: 1,
    startedAt: START,
    paymentMethod: 'a',
    status: 'completed',
    totalizerStart: 1,
    totalizerEnd: 2,
  };
  const makers = [
    () => sale(optional),
    () => heartbeat({ firmware: '1', locked: false, sale: { nozzle: 1, volume: 1, amount: 1 } }),
    () => alert({ code: randomUUID(), eventId: randomUUID(), at: START }),
    () => resolved({ eventId: randomUUID(), at: START }),
    () => resultOf({ id: randomUUID() }, { message: 'a' }),
    () => voidOf(sale()),
    saleStart,
  ];
  const drawn = fc.sample(anyValue, { seed: 4, numRuns: 150 }).map((value) => JSON.stringify(value));
  const values = [...NEVER_VALID, ...UNSTORABLE, ...drawn];
  for (const make of makers) {
    for (const field of Object.keys(make())) {
      const { results } = await site.gateway.post(
        '/gateway/events',
        `{"events":[${values.map((json) => withField(make(), field, json))}]}`,
      );
      expect(results).toHaveLength(values.length);
      expect(
        results.filter(({ status, reason }) => status === 'refused' && !reason.match(`${field}|commandId`)),
      ).toEqual([]);
    }
  }
  for (const { name, send } of endpoints.filter(({ isQuery }) => isQuery))
    expect(await send()).toEqual({ name, status: 200 });
  for (const type of ['sales_summary', 'alert_summary']) expect((await server.report({ type })).state).toBe('ready');
});
