import { cloneDeep, flattenObject, omit, uniq } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import fc from 'fast-check';
import { calls } from '../../domain/calls';
import { Refusal } from '../../domain/common/refusal';
import { answerTerminal } from '../../functions/src/attendance/terminal-endpoint';
import { collection, deleteAll } from '../../functions/src/common/store';
import { answerGateway } from '../../functions/src/meals/webhook';
import { stored } from '../support/branch';
import { verdictOf } from '../support/database';
import { captureLogs } from '../support/logs';
import { withWorld } from '../support/world';

const world = withWorld();

const nasty = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    '',
    ' ',
    '..',
    'a/b',
    '__x__',
    '__proto__',
    'constructor',
    '\u0000',
    '\ud800',
    'desk:',
    'desk:__x__',
    '2027-02-30',
    '2099-12-31',
    '2000-01-01',
    '24:00',
    '00:00',
    'a@b',
    '+',
    -1,
    0,
    0.5,
    1e21,
    null,
  ),
  fc.constantFrom('x'.repeat(1_000_000), Array(100_000).fill(0)),
);

/** A good input with one part, or the whole, replaced. */
const spoiled = input => {
  const paths = Object.keys(flattenObject({ input })).flatMap(path =>
    path.split('.').map((_, depth, keys) => keys.slice(0, depth + 1).join('.')),
  );
  return fc
    .tuple(fc.constantFrom(...uniq(paths)), nasty)
    .map(([path, value]) => set(cloneDeep({ input }), path, value).input);
};

const RUNS = { seed: 308, numRuns: 40, endOnFailure: true };

test.each(Object.keys(calls))(
  '%s takes or clearly refuses any input',
  async name => {
    const logs = captureLogs();
    await fc.assert(
      fc.asyncProperty(spoiled(world.table[name][1]), input =>
        world.perform(name, input).then(
          () => world.restore(),
          error => error instanceof Refusal || Promise.reject(error),
        ),
      ),
      RUNS,
    );
    expect(logs()).toBe('[]');
  },
);

test.each(Object.keys(calls))(
  '%s refuses text of a million characters in any field',
  async name => {
    const input = calls[name].input.parse(world.table[name][1]);
    for (const path of Object.keys(omit(flattenObject(input), ['base64']))) {
      expect([
        path,
        await verdictOf(
          world.perform(
            name,
            set(cloneDeep(input), path, 'x'.repeat(1_000_000)),
          ),
        ),
      ]).toEqual([path, 'invalid']);
    }
    expect(await verdictOf(world.perform(name, 'x'))).toBe('invalid');
  },
);

test('a signed webhook with any content is taken or refused, and moves no money', async () => {
  const { orderId } = world.table.refundMeal[1];
  await fc.assert(
    fc.asyncProperty(
      spoiled({
        id: 'one',
        type: 'failed',
        orderId,
        amount: 1,
        currency: 'KRW',
        refundId: null,
      }),
      async event => {
        await deleteAll(collection('paymentEvents'));
        expect([200, 400, 401]).toContain(
          (await world.bank.deliver(event)).status,
        );
      },
    ),
    RUNS,
  );
  expect([
    (await stored('mealOrders', orderId)).status,
    world.bank.moneyHeld(),
  ]).toEqual(['paid', 5000]);
});

test('the terminal and the gateway get a clear status for any body', async () => {
  const { branch, callers } = world;
  await fc.assert(
    fc.asyncProperty(
      spoiled({ events: branch.events(callers.student, 'in 08:50') }),
      async body => {
        const request = {
          headers: { authorization: `Bearer ${branch.key}` },
          body,
          rawBody: Buffer.from(JSON.stringify(body)),
        };
        expect([200, 400, 413]).toContain(
          (await answerTerminal(request, branch.context())).status,
        );
        expect((await answerGateway(request, branch.context())).status).toBe(
          401,
        );
      },
    ),
    { ...RUNS, numRuns: 200 },
  );
});
