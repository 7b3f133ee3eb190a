import type { ChangeSet } from '@locumfolio/domain';
import { TEST_NOW } from '@locumfolio/domain/testing';
import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';
import { createAccount, signIn, type Account } from './accounts';

interface Fixtures {
  /** The browser clock's starting value, in epoch milliseconds. Override it with `test.use`. */
  startTime: number;
  /** Sets the clock of `context`, and fails the test on an uncaught error or a policy violation in its pages. */
  prepareContext(context: BrowserContext): Promise<void>;
  /** Creates an account that holds `records` and signs `page` in to it. */
  openAccount(records?: ChangeSet): Promise<Account>;
  /** Signs in on a second device: a browser context that shares no storage with `page`. */
  openSecondBrowser(email: string): Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  startTime: [TEST_NOW, { option: true }],

  prepareContext: async ({ startTime }, use) => {
    const pageErrors: string[] = [];
    await use(async context => {
      context.on('weberror', webError => pageErrors.push(webError.error().stack ?? webError.error().message));
      context.on('console', message => {
        if (/Content.Security.Policy/.test(message.text())) pageErrors.push(message.text());
      });
      await context.clock.setSystemTime(startTime);
    });
    expect(pageErrors, 'uncaught errors and Content-Security-Policy violations').toEqual([]);
  },

  context: async ({ context, prepareContext }, use) => {
    await prepareContext(context);
    await use(context);
  },

  openAccount: async ({ page }, use) => {
    await use(async records => {
      const account = await createAccount(records);
      await signIn(page, account.email);
      return account;
    });
  },

  openSecondBrowser: async ({ browser, prepareContext }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async email => {
      const context = await browser.newContext();
      contexts.push(context);
      await prepareContext(context);
      const page = await context.newPage();
      await signIn(page, email);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
