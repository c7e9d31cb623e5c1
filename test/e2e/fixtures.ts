import { expect, test as base } from '@playwright/test';
import { HOST, PROJECT_ID } from '../../dev/addresses';
import { connectAdmin } from '../../dev/functions/in-process';
import { openBranch, stored } from '../support/branch';
import { asPhone, PHONE } from '../support/chromium';
import { missingIndexes } from '../support/indexes';
import { noonZone } from '../support/times';
import { endAbandonedStreams } from './streams';

connectAdmin();

// Chromium and Firestore report a refused request and a cut network, which tests cause on purpose.
const EXPECTED =
  /Failed to load resource|Could not reach Cloud Firestore backend/;

export { expect };

/** Waits until a push would reach the member's phone. */
export const reachable = ({ id }) =>
  expect
    .poll(() => stored('pushRoutes', id), { timeout: 60_000 })
    .toBeDefined();

export const test = base.extend({
  branch: async ({}, provide) =>
    provide(await openBranch({ timezone: noonZone() })),

  /** Opens the app on a new phone. A console error, a request to an outside host or a query with no index fails the test. */
  async phone({ browser }, provide, testInfo) {
    const pages = [];
    const faults = [];
    await provide(async (member, options) => {
      const context = await browser.newContext({ ...PHONE, ...options });
      context.on(
        'console',
        message =>
          message.type() === 'error' &&
          !EXPECTED.test(message.text()) &&
          faults.push(message.text()),
      );
      context.on('weberror', error => faults.push(error.error().stack));
      context.on(
        'request',
        request =>
          /^http/.test(request.url()) &&
          new URL(request.url()).hostname !== HOST &&
          faults.push(request.url()),
      );
      const page = asPhone(await context.newPage());
      pages.push(page);
      page.endStreams = endAbandonedStreams(page);
      page.shows = async (...texts) => {
        for (const text of texts) {
          await expect(page.text(text).first()).toBeVisible();
        }
      };
      page.lacks = text => expect(page.text(text)).toHaveCount(0);
      await page.goto('/');
      if (member) {
        await page.signIn(member);
        await expect(page.button(/^More/)).toBeVisible();
      }
      return page;
    });
    for (const [index, page] of pages.entries()) {
      if (testInfo.status !== 'passed' && !page.isClosed()) {
        await page.screenshot({
          path: testInfo.outputPath(`phone-${index}.png`),
        });
      }
      await page.context().close();
      await page.endStreams();
    }
    expect([...faults, ...(await missingIndexes(PROJECT_ID))]).toEqual([]);
  },
});
