import { originOf } from '../../dev/addresses';
import { findChromium } from '../../dev/stack/prerequisites';
import { PASSWORD } from './branch';

export const LAUNCH = {
  executablePath: findChromium(),
  args: ['--disable-quic', '--disable-gpu'],
};

export const PHONE = {
  baseURL: originOf('app'),
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
};

/** A page with the few gestures that a person uses. Each looks only at what is on top. */
export function asPhone(page) {
  const onTop = locator =>
    locator.and(page.locator(':visible:not([aria-hidden=true] *)'));
  const exact = { exact: true };
  return Object.assign(page, {
    text: text => onTop(page.getByText(text, exact)),
    labelled: label => onTop(page.getByLabel(label, exact)),
    button: (name, role = 'button') =>
      page.getByRole(role, { name, ...exact }).last(),
    press: (name, role) => page.button(name, role).click(),
    async enter(fields) {
      for (const [label, value] of Object.entries(fields)) {
        await page.labelled(label).last().fill(value);
      }
    },
    async signIn({ login }, password = PASSWORD) {
      await page.enter({ 'ID or e-mail': login, Password: password });
      await page.press('Sign in');
    },
    saved: () => page.evaluate(() => JSON.stringify(localStorage)),
  });
}
