import AxeBuilder from '@axe-core/playwright';
import { escapeRegExp, flattenObject, omit } from 'es-toolkit';
import {
  writeAnnouncement,
  writeMessage,
} from '../../dev/functions/owners-writes';
import {
  addMonths,
  datesIn,
  monthOf,
  monthRange,
} from '../../domain/common/calendar';
import en from '../../src/i18n/locales/en.json';
import ko from '../../src/i18n/locales/ko.json';
import { stored, unique } from '../support/branch';
import { expect, test } from './fixtures';
import { EMPTY_TOURS, FULL_TOURS } from './tours';

const STRINGS = { en: flattenObject(en), ko: flattenObject(ko) };
const LONG =
  '겨울방학 특별 집중 학습 프로그램 운영 안내 and its unusually long English name';

const LOOKS = ['dark', 'light'].flatMap(theme =>
  ['en', 'ko'].flatMap(language =>
    [320, 430].map(width => ({ theme, language, width })),
  ),
);

// Each tour takes one look, and between them they take all. SCREENS=all gives each tour every look.
let toursSoFar = 0;
const nextLooks = () =>
  process.env.SCREENS === 'all'
    ? LOOKS
    : [LOOKS[(3 * toursSoFar++ + 5) % LOOKS.length]];

async function noData(branch, role) {
  const make = {
    guest: () => null,
    student: branch.student,
    parent: async () => branch.parentOf(await branch.enroll()),
    teacher: branch.teacher,
    manager: () => branch.manager,
  };
  return make[role]();
}

async function longText(branch, role) {
  const teacher = await branch.teacher('Maximilian Featherstonehaugh 남궁');
  const student = await branch.student({
    name: 'Alexandria-Wilhelmina 황보하늘별님구름',
    seat: 'WINDOW-120',
    homeroomTeacherId: teacher.id,
    email: 'alexandria.wilhelmina.hwangbo@example.com',
  });
  const parent = await branch.parentOf(student, {
    name: 'Bartholomew Montgomery-Hwangbo',
  });
  await branch.link(parent, await branch.enroll({ name: '김서연' }));
  await branch.inviteParent(student);
  await branch.tap(student, 'in 09:10, in 10:00, out 10:20, in 11:00');
  await branch.tap({ badge: '40404040404040404040' }, 'in 09:00');
  const dates = datesIn(
    monthRange(addMonths(monthOf(branch.today()), 1)),
  ).slice(9, 20);
  await Promise.all(
    dates.map((date, index) =>
      branch.menu(date, {
        items: `불고기 덮밥, ${LONG}`,
        price: index < 6 ? 5000 : 12500,
      }),
    ),
  );
  const { checkoutUrl } = await branch.order(
    parent,
    student,
    dates.slice(0, 3),
  );
  await fetch(checkoutUrl, {
    method: 'POST',
    body: new URLSearchParams({ choice: 'approve' }),
  });
  await branch.order(parent, student, [dates[3]]);
  await branch.session(student, teacher);
  await branch.call(teacher, 'proposeTime', {
    ...(await branch.request(student, ['16:00', '18:00'])),
    date: dates[0],
    time: '19:30',
  });
  const attachment = {
    key: unique(),
    name: `${LONG}.hwpx`,
    mime: 'application/hwp+zip',
    sizeBytes: 1_300_000,
  };
  await writeAnnouncement(
    {
      authorId: teacher.id,
      title: LONG,
      body: LONG.repeat(4),
      pinned: true,
      attachments: [attachment],
    },
    Date.now(),
  );
  const room = await branch.call(parent, 'openRoom', { otherId: teacher.id });
  await writeMessage(
    { ...room, senderId: parent.id, text: `${LONG} ${'w'.repeat(60)}` },
    Date.now(),
  );
  await writeMessage(
    { ...room, senderId: teacher.id, text: null, attachment },
    Date.now(),
  );
  await expect
    .poll(async () => (await stored('chatRooms', room.roomId)).unreadBy)
    .toHaveLength(2);
  return { student, parent, teacher, manager: branch.manager }[role];
}

/** Runs in the page: text that reaches past the screen's edge. */
const spilling = () =>
  [...document.querySelectorAll('[dir=auto]:not([aria-hidden=true] *)')]
    .filter(text => text.getBoundingClientRect().right > window.innerWidth + 1)
    .map(text => text.textContent);

test.describe.configure({ mode: 'parallel' });

for (const [prepare, tours] of [
  // With no data, a student sees what a parent does, and a teacher what a manager does.
  [
    noData,
    omit(
      EMPTY_TOURS,
      process.env.SCREENS === 'all' ? [] : ['parent', 'teacher'],
    ),
  ],
  [longText, FULL_TOURS],
]) {
  for (const [role, tour] of Object.entries(tours)) {
    for (const { width, ...preferences } of nextLooks()) {
      const look = [
        role,
        prepare.name,
        preferences.theme,
        preferences.language,
        width,
      ].join('-');
      test(`every screen is accessible and fits: ${look}`, async ({
        branch,
        phone,
      }, testInfo) => {
        test.slow();
        const app = await phone(await prepare(branch, role), {
          viewport: { width, height: 760 },
          reducedMotion: 'reduce',
        });
        await app.addInitScript(chosen => {
          const key = Object.keys(localStorage).find(one =>
            one.endsWith('persist:phone'),
          );
          localStorage[key] &&= JSON.stringify({
            ...JSON.parse(localStorage[key]),
            preferences: JSON.stringify(chosen),
          });
        }, preferences);
        await app.reload();

        const faults = [];
        for (const [number, step] of ['start', ...tour.split(', ')].entries()) {
          const leaving = { '<': 'common.back', x: 'common.close' }[step];
          if (number > 0) {
            const label = escapeRegExp(
              STRINGS[preferences.language][leaving ?? step] ?? step,
            ).replace(/\\{.*\\}/, '.+');
            const named = pattern =>
              app
                .getByRole('button', { name: new RegExp(pattern) })
                .or(app.getByRole('radio', { name: new RegExp(pattern) }))
                .last();
            await named(label).waitFor();
            await named(
              (await named(`^${label}$`).count()) ? `^${label}$` : label,
            ).click();
          }
          await expect(
            app.getByRole('progressbar').or(app.locator('[aria-busy=true]')),
          ).toHaveCount(0);
          await app.waitForFunction(
            () =>
              document.querySelector('[role=button]') &&
              document.getAnimations().length === 0,
          );
          if (!leaving) {
            await app.screenshot({
              path: `${testInfo.project.outputDir}/screens/${look}-${String(number).padStart(2, '0')}-${step}.png`,
            });
            const { violations } = await new AxeBuilder({ page: app })
              .options({ resultTypes: ['violations'] })
              .setLegacyMode()
              .analyze();
            const serious = violations.filter(
              ({ impact }) => impact === 'serious' || impact === 'critical',
            );
            faults.push(
              ...[
                ...serious.map(({ id, nodes }) => `${id} ${nodes[0].html}`),
                ...(await app.evaluate(spilling)),
              ].map(fault => `${step}: ${fault}`),
            );
          }
        }
        expect(faults).toEqual([]);
      });
    }
  }
}
