import { omit } from 'es-toolkit';
import { expect, test } from './fixtures';
import { longText, noData } from './scenes';
import { EMPTY_TOURS, FULL_TOURS, LEAVING } from './tours';
import { faultsOn, restartWith, take } from './walk';

const EVERYTHING = process.env.SCREENS === 'all';

const LOOKS = ['dark', 'light'].flatMap(theme =>
  ['en', 'ko'].flatMap(language =>
    [320, 430].map(width => ({ theme, language, width })),
  ),
);

const WALKS = [
  // With no data, a student sees what a parent does, and a manager what a teacher does.
  [noData, omit(EMPTY_TOURS, EVERYTHING ? [] : ['parent', 'teacher'])],
  [longText, FULL_TOURS],
]
  .flatMap(([scene, tours]) =>
    Object.entries(tours).map(([role, tour]) => ({ scene, role, tour })),
  )
  // Each tour takes one look, unless SCREENS=all gives it every one.
  .flatMap((walk, index) =>
    (EVERYTHING ? LOOKS : [LOOKS[(3 * index + 5) % LOOKS.length]]).map(
      look => ({ ...walk, ...look }),
    ),
  );

test.describe.configure({ mode: 'parallel' });

for (const { scene, role, tour, theme, language, width } of WALKS) {
  const name = [role, scene.name, theme, language, width].join('-');

  test(`every screen is accessible and fits: ${name}`, async ({
    branch,
    phone,
  }, testInfo) => {
    test.slow();
    const app = await phone(await scene(branch, role), {
      viewport: { width, height: 760 },
      reducedMotion: 'reduce',
    });
    await restartWith(app, { theme, language });

    const faults = [];
    for (const [number, step] of ['start', ...tour.split(', ')].entries()) {
      await take(app, step, language);
      if (!LEAVING[step]) {
        await app.screenshot({
          path: `${testInfo.project.outputDir}/screens/${name}-${String(number).padStart(2, '0')}-${step}.png`,
        });
        faults.push(...(await faultsOn(app)).map(fault => `${step}: ${fault}`));
      }
    }
    expect(faults).toEqual([]);
  });
}
