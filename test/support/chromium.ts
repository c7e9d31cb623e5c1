import { originOf } from '../../dev/addresses';
import { findChromium } from '../../dev/stack/prerequisites';
import { PASSWORD, unique } from './branch';

export const LAUNCH = {
  executablePath: findChromium(),
  args: ['--disable-quic', '--disable-gpu'],
};

export const PHONE = {
  baseURL: originOf('app'),
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
};

export const isBackend = url =>
  /^http/.test(url.protocol) && url.origin !== originOf('app');

/** Runs in the page. Chromium's own offline switch would also stop the app from loading. */
function reportNetwork(online) {
  Object.defineProperty(navigator, 'onLine', {
    value: online,
    configurable: true,
  });
  navigator.connection.dispatchEvent(new Event('change'));
}

/** A page with the few gestures that a person uses. Each looks only at what is on top. */
export function asPhone(page) {
  const onTop = locator =>
    locator.and(page.locator(':visible:not([aria-hidden=true] *)'));
  const exact = { exact: true };
  const setOnline = async online => {
    await page.addInitScript(reportNetwork, online);
    await page.evaluate(reportNetwork, online);
  };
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
    /** Presses a button of the sheet that is open. */
    confirm: name =>
      page
        .getByRole('dialog')
        .getByRole('button', { name, ...exact })
        .last()
        .click(),
    /** Presses a button that opens a file picker, and picks the file. */
    async pick(name, file) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        page.press(name),
      ]);
      await chooser.setFiles(
        file.buffer ? { mimeType: 'application/octet-stream', ...file } : file,
      );
    },
    async say(text) {
      await page.enter({ Message: text });
      await page.press('Send');
    },
    async chatWith(name) {
      await page.press(/^Chat/);
      await page.press('New chat');
      await page.press(name);
      await page.labelled('Message').waitFor();
    },
    async redeem(code, login = unique()) {
      await page.press('Enter invitation code');
      await page.enter({
        'Invitation code': code,
        'ID or e-mail': login,
        Password: PASSWORD,
      });
      await page.press('Create account');
    },
    async signOut() {
      await page.press(/^More/);
      await page.press('Sign out');
      await page.confirm('Sign out');
    },
    async goOffline() {
      await setOnline(false);
      await page.route(isBackend, route => route.abort());
    },
    async goOnline() {
      await page.unroute(isBackend);
      await setOnline(true);
    },
    /** Brings the app to the foreground, or sends it to the background. */
    setVisible: visible =>
      page.evaluate(
        state => {
          Object.defineProperty(document, 'visibilityState', {
            value: state,
            configurable: true,
          });
          document.dispatchEvent(new Event('visibilitychange'));
        },
        visible ? 'visible' : 'hidden',
      ),
    saved: () => page.evaluate(() => JSON.stringify(localStorage)),
  });
}
