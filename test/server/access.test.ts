import { mapValues, omit } from 'es-toolkit';
import { calls } from '../../domain/calls';
import { everythingStored, verdictOf } from '../support/database';
import { triggering } from '../support/triggers';
import { withWorld } from '../support/world';

const world = withWorld();

const TURNED_AWAY = /^(signedOut|forbidden|notFound|cannotChat|noMenu)$/;

test.each(Object.keys(calls))(
  '%s answers who may call it, and for anyone else changes nothing',
  async name => {
    const [allowed, input] = world.table[name];
    const before = await everythingStored();
    for (const [kind, caller] of Object.entries(omit(world.callers, allowed))) {
      expect([
        kind,
        await verdictOf(world.branch.call(caller, name, input)),
      ]).toEqual([kind, expect.stringMatching(TURNED_AWAY)]);
    }
    expect(await everythingStored()).toBe(before);
    expect(await verdictOf(world.perform(name))).toBe('allowed');
  },
);

test("another branch's manager gets none of a student's invitations", async () => {
  expect(await world.perform('listInvitations')).toHaveLength(2);
  expect(
    await world.branch.call(
      world.other.manager,
      'listInvitations',
      world.table.listInvitations[1],
    ),
  ).toEqual([]);
});

test('with no provider handed in, paying and sending codes say so, and the rest works', async () => {
  const { branch, desk } = world;
  branch.providers = mapValues(
    omit(desk.providers, ['identity']),
    () => undefined,
  );
  const answers = [
    await verdictOf(world.perform('orderMeals')),
    await verdictOf(world.perform('sendResetCode')),
    (await world.perform('enrollStudent')).delivery,
  ];
  await triggering('students', branch, () =>
    branch.tap(world.callers.student, 'in 12:00'),
  );
  answers.push((await world.bank.deliver({})).status);
  branch.providers = desk.providers;
  expect(answers).toEqual([
    'paymentsNotSetUp',
    'codesNotSetUp',
    'notSetUp',
    401,
  ]);
});
