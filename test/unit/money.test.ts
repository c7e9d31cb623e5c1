import { SECOND } from '../../domain/common/calendar';
import { priceGroups } from '../../domain/meals/model';
import { moneyText, typedPrice } from '../../domain/meals/money';
import { askGateway } from '../../functions/src/meals/payment-gateway';

test.each([
  ['5,000', 'KRW', 5000],
  [' ５０００ ', 'KRW', 5000],
  ['5.5', 'USD', 550],
  ['1,019.99', 'USD', 101999],
  ['1.250', 'KWD', 1250],
  ['5.000', 'KRW', undefined],
  ['5,50', 'EUR', undefined],
  ['0', 'KRW', undefined],
  ['-5', 'USD', undefined],
  ['1e3', 'KRW', undefined],
])('%s %s is %s in minor units', (typed, currency, amount) => {
  expect(typedPrice(currency).safeParse(typed).data).toBe(amount);
});

test("amounts read in the currency's own units, grouped by price", () => {
  expect([moneyText(25000, 'KRW', 'ko'), moneyText(550, 'USD', 'en')]).toEqual([
    '₩25,000',
    '$5.50',
  ]);
  expect(
    priceGroups([{ price: 6000 }, { price: 5000 }, { price: 5000 }]),
  ).toEqual([
    { count: 2, price: 5000 },
    { count: 1, price: 6000 },
  ]);
});

test('a gateway that hangs is given up on', async () => {
  jest.useFakeTimers();
  const outcome = askGateway(
    { gateway: {} },
    () => new Promise(() => {}),
  ).catch(error => error.message);
  await jest.advanceTimersByTimeAsync(15 * SECOND);
  jest.useRealTimers();
  expect(await outcome).toMatch(/timed out/);
});

test.each([
  ['KRW', '5,000'],
  ['USD', '5.50'],
])('a refused price in %s suggests %s', (currency, example) => {
  expect(typedPrice(currency).safeParse('free').error.issues).toMatchObject([
    { params: { problem: 'price', example } },
  ]);
});
