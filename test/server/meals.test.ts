import { countBy, uniqBy } from 'es-toolkit';
import fc from 'fast-check';
import { datesIn, MINUTE } from '../../domain/common/calendar';
import {
  collection,
  deleteAll,
  list,
  listDue,
} from '../../functions/src/common/store';
import { settleOrders } from '../../functions/src/meals/orders';
import { openBranch, stored, storedWhere } from '../support/branch';
import { verdictOf, verdictsOf, withOwnDatabase } from '../support/database';
import { captureLogs } from '../support/logs';
import { holdWebhooks } from '../support/payments';
import { withStandIns } from '../support/stand-ins';
import { seoul, TUESDAY } from '../support/times';
import { triggering } from '../support/triggers';

withOwnDatabase();
const desk = withStandIns();

const DATES = datesIn({ from: TUESDAY, to: '2027-03-13' });

let branch, student, parent, bank;
beforeEach(async () => {
  captureLogs();
  branch = await openBranch({ now: seoul('10:00'), providers: desk.providers });
  ({ student, parent } = await branch.family());
  await Promise.all([
    ...DATES.map(date => branch.menu(date)),
    desk.register(parent),
  ]);
  bank = holdWebhooks(desk, branch);
});

const place = async (dates = DATES, payer = parent) =>
  (await branch.order(payer, student, dates)).orderId;
const order = id => stored('mealOrders', id);
const watched = act => triggering('mealOrders', branch, act);
const jobAt = time =>
  watched(() =>
    settleOrders({ ...branch.context(), now: (branch.now = seoul(time)) }),
  );

test('the gateway is asked for 25000, and only its signed event for just that pays', async () => {
  const id = await place();
  expect(desk.gateway.payments.get(id)).toMatchObject({
    amount: 25000,
    currency: 'KRW',
  });
  desk.gateway.decide(id, 'approve');
  const [paid] = bank.webhooks;
  await bank.deliver({ ...paid, id: 'a', amount: 2500000 });
  await bank.deliver({ ...paid, id: 'b', currency: 'USD' });
  await bank.deliver({ ...paid, id: 'c', orderId: 'no/such' });
  expect(
    (
      await bank.deliver({ ...paid, type: 'failed' }, body =>
        body.replace('failed', 'paid'),
      )
    ).status,
  ).toBe(401);
  expect((await order(id)).status).toBe('pending');
  await bank.deliver(paid);
  expect((await order(id)).status).toBe('paid');
  expect(
    countBy(await list(collection('paymentEvents')), event => event.outcome),
  ).toEqual({ applied: 1, ignored: 2, unknownOrder: 1 });
});

test('parent and student pressing Pay at once make one order', async () => {
  expect(
    await verdictsOf([place([TUESDAY]), place([TUESDAY], student)]),
  ).toEqual(['allowed', 'paymentUnderWay']);
});

test('Pay at the deadline, or at an old price, is refused with the date', async () => {
  await branch.menu(DATES[2], { price: 5500 });
  await expect(place()).rejects.toMatchObject({
    reason: 'priceChanged',
    facts: { date: DATES[2] },
  });
  branch.now = seoul('18:00');
  await expect(place()).rejects.toMatchObject({
    reason: 'deadlinePassed',
    facts: { date: TUESDAY },
  });
  expect(desk.gateway.payments.size).toBe(0);
});

test('ordered before the deadline and paid after it is paid, at the price and text of then', async () => {
  branch.now = seoul('17:58');
  const id = await place([TUESDAY]);
  await branch.menu(TUESDAY, { price: 9000, items: 'Udon' });
  await jobAt('18:04');
  desk.gateway.decide(id, 'approve');
  await bank.deliver(bank.webhooks[0]);
  expect(await order(id)).toMatchObject({
    status: 'paid',
    lines: [{ price: 5000, items: 'Bulgogi, rice' }],
  });
});

test('an unpaid order expires at 30 minutes, closes its checkout and frees its dates', async () => {
  const id = await place();
  await jobAt('10:29:59');
  expect((await order(id)).status).toBe('pending');
  await jobAt('10:30');
  desk.gateway.decide(id, 'approve');
  expect([
    (await order(id)).status,
    bank.moneyHeld(),
    await verdictOf(place()),
  ]).toEqual(['cancelled', 0, 'allowed']);
});

test('charged at minute 29, with its webhooks late, repeated and out of order: paid, with one push', async () => {
  const id = await place();
  desk.gateway.decide(id, 'decline');
  desk.gateway.decide(id, 'approve');
  await jobAt('10:30');
  await jobAt('10:31');
  const [failed, paid] = bank.webhooks;
  for (const event of [paid, paid, { ...paid, id: 'again' }, failed]) {
    await watched(() => bank.deliver(event));
  }
  expect([(await order(id)).status, ...desk.shownTo(parent)]).toEqual([
    'paid',
    'Minjun Kim: Meals paid: ₩25,000',
  ]);
});

test('a declined card, then one that works, is paid even if both webhooks come late', async () => {
  const id = await place();
  desk.gateway.decide(id, 'decline');
  desk.gateway.decide(id, 'approve');
  for (const event of bank.webhooks) {
    await bank.deliver(event);
  }
  expect([(await order(id)).status, bank.moneyHeld()]).toEqual(['paid', 25000]);
});

test("a refund from the vendor's console is recorded, and not made again", async () => {
  const orderId = await bank.buy(parent, student, DATES);
  desk.gateway.refund({ orderId, refundId: null, amount: 5000 });
  await bank.deliver(bank.webhooks[0]);
  await branch.call(parent, 'cancelOwnMeals', { orderId, dates: [TUESDAY] });
  expect([(await order(orderId)).refundedAmount, bank.moneyHeld()]).toEqual([
    5000, 20000,
  ]);
});

test("a teacher cannot refund today's eaten meal by moving its deadline", async () => {
  const teacher = await branch.teacher();
  branch.now = seoul('20:00', TUESDAY);
  const menu = {
    date: TUESDAY,
    items: 'Udon',
    price: 5000,
    deadlineDate: TUESDAY,
    deadlineTime: '23:59',
  };
  expect(
    await verdictsOf(
      ['saveMenu', 'withdrawMenu'].map(name =>
        branch.call(teacher, name, menu),
      ),
    ),
  ).toEqual(['deadlinePassed', 'deadlinePassed']);
});

test('a charge whose webhook never comes is refunded after 30 more minutes', async () => {
  const id = await place();
  desk.gateway.decide(id, 'approve');
  await jobAt('10:30');
  await jobAt('10:59');
  expect((await order(id)).status).toBe('pending');
  await jobAt('11:00');
  expect([(await order(id)).status, bank.moneyHeld()]).toEqual(['refunded', 0]);
});

test('with the gateway down, Pay says so, orders expire, and money that still arrives goes back', async () => {
  const id = await place([TUESDAY]);
  desk.outages.add('/gateway');
  expect(await verdictOf(place([DATES[1]]))).toBe('gatewayDown');
  await jobAt('10:30');
  expect(await storedWhere('mealOrders', 'status', 'cancelled')).toHaveLength(
    2,
  );
  desk.gateway.decide(id, 'approve');
  await bank.deliver(bank.webhooks[0]);
  expect(bank.moneyHeld()).toBe(5000);
  desk.outages.clear();
  await jobAt('10:31');
  expect([
    (await order(id)).status,
    bank.moneyHeld(),
    await listDue('mealOrders', seoul('23:00')),
  ]).toEqual(['refunded', 0, []]);
});

test('a refund that is retried and reported twice returns 5,000 once', async () => {
  const orderId = await bank.buy(parent, student, DATES);
  const { gateway } = desk.providers;
  branch.providers = {
    gateway: {
      ...gateway,
      refund: refund =>
        gateway
          .refund(refund)
          .then(() => Promise.reject(new Error('answer lost'))),
    },
  };
  await branch.call(parent, 'cancelOwnMeals', { orderId, dates: [TUESDAY] });
  branch.providers = desk.providers;
  await branch.call(parent, 'cancelOwnMeals', { orderId, dates: [TUESDAY] });
  await bank.deliver(bank.webhooks[0]);
  await bank.deliver({ ...bank.webhooks[0], id: 'again' });
  expect(await order(orderId)).toMatchObject({
    status: 'paid',
    refundedAmount: 5000,
    heldDates: DATES.slice(1),
  });
  expect([
    bank.moneyHeld(),
    await verdictOf(place([TUESDAY])),
    await verdictOf(place([DATES[1]])),
  ]).toEqual([20000, 'allowed', 'alreadyOrdered']);
});

test("a student cannot cancel a parent's meal, and after the deadline only a manager can", async () => {
  const meal = {
    orderId: await bank.buy(parent, student, [TUESDAY]),
    date: TUESDAY,
    dates: [TUESDAY],
    reason: 'Ill',
  };
  expect(await verdictOf(branch.call(student, 'cancelOwnMeals', meal))).toBe(
    'forbidden',
  );
  branch.now = seoul('18:00');
  expect(await verdictOf(branch.call(parent, 'cancelOwnMeals', meal))).toBe(
    'deadlinePassed',
  );
  await branch.call(branch.manager, 'refundMeal', meal);
  expect(await order(meal.orderId)).toMatchObject({
    status: 'refunded',
    lines: [{ cancelled: { byName: 'Eunji Han', reason: 'Ill' } }],
  });
});

test('withdrawing a menu refunds it, cancels pending orders for it, and tells the family', async () => {
  await bank.buy(parent, student, DATES);
  const other = await branch.student();
  const { orderId } = await branch.order(other, other, DATES);
  await watched(() =>
    branch.call(branch.manager, 'withdrawMenu', { date: TUESDAY }),
  );
  expect([bank.moneyHeld(), (await order(orderId)).status]).toEqual([
    20000,
    'cancelled',
  ]);
  expect(desk.shownTo(parent)).toEqual([
    'Minjun Kim: The meal on Tue, Mar 9 is cancelled, and will be refunded.',
    'Minjun Kim: Meals refunded: ₩5,000',
  ]);
});

test.each([
  [1, 20000],
  [2, 15000],
  [5, 0],
])(
  "with %i meals owed, 5,000 refunded in the vendor's console counts toward them",
  async (count, held) => {
    const orderId = await bank.buy(parent, student, DATES);
    desk.outages.add('/gateway');
    await branch.call(parent, 'cancelOwnMeals', {
      orderId,
      dates: DATES.slice(0, count),
    });
    desk.gateway.refund({ orderId, refundId: 'by-hand', amount: 5000 });
    await bank.deliver({ ...bank.webhooks.pop(), refundId: null });
    desk.outages.clear();
    await jobAt('10:05');
    expect(bank.moneyHeld()).toBe(held);
    expect(await order(orderId)).toMatchObject({
      refundedAmount: 25000 - held,
      dueAt: null,
    });
  },
);

test('once things settle, the gateway holds exactly the price of the meals still ordered', async () => {
  let ids;
  const nth = (items, number) => items[number % items.length];
  const STEPS = {
    order: async number =>
      ids.unshift(
        await place(
          DATES.slice(number % 5, (number % 5) + 2),
          nth([parent, student], number),
        ),
      ),
    approve: () => desk.gateway.decide(ids[0], 'approve'),
    decide: number =>
      desk.gateway.decide(
        nth(ids, number),
        nth(['approve', 'decline', 'cancel'], number),
      ),
    deliverLatest: () =>
      bank.webhooks.length && bank.deliver(bank.webhooks.at(-1)),
    deliverAny: number =>
      bank.webhooks.length && bank.deliver(nth(bank.webhooks, number)),
    buy: async number =>
      ids.unshift(
        await bank.buy(
          parent,
          student,
          DATES.slice(number % 5, (number % 5) + 3),
        ),
      ),
    abandon: number =>
      ids.length &&
      branch.call(parent, 'abandonOrder', { orderId: nth(ids, number) }),
    cancel: number =>
      ids.length &&
      branch.call(parent, 'cancelOwnMeals', {
        orderId: ids[0],
        dates: [nth(DATES, number)],
      }),
    withdraw: number =>
      branch
        .call(branch.manager, 'withdrawMenu', { date: nth(DATES, number) })
        .then(() => branch.menu(nth(DATES, number))),
    outage: number =>
      number % 2
        ? desk.outages.add(
            nth(
              ['/gateway', '/gateway/api/refund', '/gateway/api/look-up'],
              number,
            ),
          )
        : desk.outages.clear(),
    wait: number =>
      settleOrders({
        ...branch.context(),
        now: (branch.now += nth([1, 29, 31], number) * MINUTE),
      }),
  };
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(29)), {
        minLength: 12,
        maxLength: 15,
      }),
      async steps => {
        [ids, branch.now, bank] = [
          [],
          seoul('08:00'),
          holdWebhooks(desk, branch),
        ];
        desk.gateway.payments.clear();
        await deleteAll(collection('mealOrders'));
        for (const [step, number] of steps) {
          expect(
            await verdictOf(Promise.resolve(STEPS[step](number))),
          ).not.toBe('invalid');
        }
        desk.outages.clear();
        await STEPS.wait(2);
        await STEPS.wait(2);
        const orders = await list(collection('mealOrders'));
        const eaten = orders
          .filter(({ status }) => status === 'paid')
          .flatMap(({ lines }) => lines.filter(line => !line.cancelled));
        expect(bank.moneyHeld()).toBe(
          5000 * uniqBy(eaten, line => line.date).length,
        );
        expect(orders.filter(({ dueAt }) => dueAt !== null)).toEqual([]);
        for (const { status, lines } of orders) {
          seen.add(status);
          lines.forEach(({ cancelled }) => seen.add(cancelled?.cause));
        }
      },
    ),
    { seed: 308, numRuns: 40 },
  );
  expect([...seen].sort()).toEqual(
    expect.arrayContaining([
      'cancelled',
      'paid',
      'refunded',
      'family',
      'withdrawn',
    ]),
  );
});
