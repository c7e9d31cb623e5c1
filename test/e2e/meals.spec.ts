import { sortBy } from 'es-toolkit';
import {
  addMonths,
  datesIn,
  monthOf,
  monthRange,
} from '../../domain/common/calendar';
import { menuIdOf } from '../../domain/meals/model';
import { stored, storedWhere } from '../support/branch';
import { asPhone } from '../support/chromium';
import { expect, reachable, test } from './fixtures';

const nextMonth = branch =>
  datesIn(monthRange(addMonths(monthOf(branch.today()), 1)));

async function withSelection(branch, phone) {
  const student = await branch.student({ seat: 'A-12' });
  await Promise.all(
    nextMonth(branch)
      .slice(9, 14)
      .map(date => branch.menu(date)),
  );
  const app = await phone(student);
  await app.press('Meals');
  await app.press('Next month');
  await app.press('Select all open days');
  const statuses = async () =>
    sortBy(await storedWhere('mealOrders', 'studentId', student.id), [
      'createdAt',
    ]).map(({ status }) => status);
  return { app, student, statuses };
}

async function paymentWindow(app, button = 'Pay') {
  const [popup] = await Promise.all([
    app.waitForEvent('popup'),
    app.press(button),
  ]);
  return asPhone(popup);
}

const choose = (popup, choice) =>
  Promise.all([
    popup.waitForEvent('close'),
    popup.button(choice).dispatchEvent('click'),
  ]);

test('check 8: five meals at 5,000 are paid in the window, and a push arrives', async ({
  branch,
  phone,
}) => {
  const { app, student, statuses } = await withSelection(branch, phone);
  await reachable(student);
  await app.shows('Minjun · 5 × ₩5,000', '₩25,000');
  const popup = await paymentWindow(app);
  await expect(popup.text('₩25,000')).toBeVisible();
  await choose(popup, 'Approve');
  await app.press('Minjun Kim Meals paid: ₩25,000');
  await app.shows('Paid');
  expect(await statuses()).toEqual(['paid']);
  await app.press(/^Cancel the meal on/);
  await app.confirm('Cancel and refund');
  await app.shows('₩5,000 refunded');

  const teacher = await phone(branch.manager);
  await teacher.press('Meals');
  await teacher.press('Next month');
  await teacher.press(/ 10 .* · 1 meal$/);
  await teacher.shows('1 meal', 'Minjun Kim', 'A-12');
  await teacher.press('Withdraw menu');
  await teacher.confirm('Withdraw menu');
  await app.shows('Menu withdrawn · Eunji Han');
});

test('check 9: cancelling in the window cancels the order, and paying again works', async ({
  branch,
  phone,
}) => {
  const { app, statuses } = await withSelection(branch, phone);
  for (const [choice, result] of [
    ['Cancel', 'Cancelled'],
    ['Decline', 'Failed'],
  ]) {
    await choose(await paymentWindow(app), choice);
    await app.shows(result, 'Nothing was charged.');
    await app.press('Try again');
  }
  await choose(await paymentWindow(app), 'Approve');
  await expect.poll(statuses).toEqual(['cancelled', 'failed', 'paid']);
});

test('two presses of Pay in one instant send one order', async ({
  branch,
  phone,
}) => {
  const { app } = await withSelection(branch, phone);
  let orders = 0;
  app.on(
    'request',
    request =>
      (orders += Number(
        request.method() === 'POST' && request.url().endsWith('/orderMeals'),
      )),
  );
  await app.button('Pay').evaluate(pay => [pay.click(), pay.click()]);
  await app.shows('Checking payment');
  expect(orders).toBe(1);
});

test('check 10: a date past its deadline is greyed and cannot be selected', async ({
  branch,
  phone,
}) => {
  const { app } = await withSelection(branch, phone);
  await branch.menu(nextMonth(branch)[9], {
    deadlineDate: branch.today(),
    deadlineTime: '08:00',
  });
  const closed = app.button(/Ordering closed$/);
  await closed.click();
  await expect(closed.getByText('10')).toHaveCSS('color', 'rgb(168, 168, 168)');
  await app.shows('Minjun · 4 × ₩5,000', /^Ordering closed/);
});

test('a dismissed window decides nothing, and a restarted app finds the order again', async ({
  branch,
  phone,
}) => {
  const { app, statuses } = await withSelection(branch, phone);
  await app.goOffline();
  await app.shows('Paying needs a connection.');
  await expect(app.button('Pay')).toBeDisabled();
  await app.goOnline();
  await (await paymentWindow(app)).close();
  await app.goto('/?payment-return&status=paid');
  await app.press(/A payment is under way/);
  await app.shows('Checking payment');
  await (await paymentWindow(app, 'Resume')).close();
  await app.press('Cancel');
  await app.shows('Cancelled');
  expect(await statuses()).toEqual(['cancelled']);
});

test('the menu editor carries price and deadline over to the next day', async ({
  branch,
  phone,
}) => {
  const app = await phone(branch.manager);
  await app.press('Meals');
  await app.press('Next month');
  await app.press(/ 10 .* · Add a menu/);
  await app.enter({
    Menu: 'Curry',
    'Price (KRW)': '5,500',
    'Deadline time': '17:00',
  });
  await app.press('Save and go to the next day');
  await app.shows(/^\w+ 11 \w+$/);
  await app.enter({ Menu: 'Udon' });
  await app.press('Save');
  await expect(app.button(/ 11 .* · Udon/)).toBeVisible();
  const [tenth, eleventh] = nextMonth(branch).slice(9);
  expect(
    await stored('mealMenus', menuIdOf(branch.id, eleventh)),
  ).toMatchObject({ price: 5500, orderDeadline: branch.at('17:00', tenth) });
});
