import AxeBuilder from '@axe-core/playwright';
import { escapeRegExp, flattenObject } from 'es-toolkit';
import en from '../../src/i18n/locales/en.json';
import ko from '../../src/i18n/locales/ko.json';
import { expect } from './fixtures';
import { GESTURES, LEAVING } from './tours';

const STRINGS = { en: flattenObject(en), ko: flattenObject(ko) };

/** Restarts the app with a theme and a language. */
export async function restartWith(app, preferences) {
  await expect.poll(app.saved).toContain('persist:phone');
  await app.addInitScript(chosen => {
    if (window !== window.top) {
      return;
    }
    const key = Object.keys(localStorage).find(one =>
      one.endsWith('persist:phone'),
    );
    localStorage[key] &&= JSON.stringify({
      ...JSON.parse(localStorage[key]),
      preferences: JSON.stringify(chosen),
    });
  }, preferences);
  await app.reload();
}

/** Presses the control of that very name, or else the last whose name holds it. */
async function pressNamed(app, words) {
  const label = escapeRegExp(words).replace(/\\{.*\\}/, '.+');
  const named = pattern =>
    ['button', 'radio', 'checkbox']
      .map(role => app.getByRole(role, { name: new RegExp(pattern) }))
      .reduce((one, other) => one.or(other))
      .last();
  await named(label).waitFor();
  await named(
    (await named(`^${label}$`).count()) ? `^${label}$` : label,
  ).click();
}

/** Takes one step of a tour, and waits until the screen is still. */
export async function take(app, step, language) {
  const say = key => STRINGS[language][key] ?? key;
  await (GESTURES[step]
    ? GESTURES[step](app, say)
    : pressNamed(app, say(LEAVING[step] ?? step)));
  await expect(
    app.getByRole('progressbar').or(app.locator('[aria-busy=true]')),
  ).toHaveCount(0);
  await app.waitForFunction(
    () =>
      document.querySelector('[role=button]') &&
      document.getAnimations().length === 0,
  );
}

/** Runs in the page: text that reaches past the screen's edge. */
const spilling = () =>
  [...document.querySelectorAll('[dir=auto]:not([aria-hidden=true] *)')]
    .filter(text => text.getBoundingClientRect().right > window.innerWidth + 1)
    .map(text => text.textContent);

/** What axe finds serious on the screen, and the text that does not fit it. */
export async function faultsOn(app) {
  const { violations } = await new AxeBuilder({ page: app })
    // The only frame is Chromium's own PDF viewer.
    .options({ resultTypes: ['violations'], iframes: false })
    .setLegacyMode()
    .analyze();
  return [
    ...violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id} ${nodes[0].html}`),
    ...(await app.evaluate(spilling)),
  ];
}
