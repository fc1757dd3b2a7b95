import { test as base, type BrowserContext, expect } from '@playwright/test';

import { type LaunchOptions, Phone } from './Phone';
import type { TestUser } from './users';

type Fixtures = {
  /** Opens a new phone, signed in if `user` is given. An uncaught error in the app fails the test. */
  openPhone(user?: TestUser, options?: LaunchOptions): Promise<Phone>;
};

export const test = base.extend<Fixtures>({
  openPhone: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await use(async (user, options) => {
      const context = await browser.newContext();
      contexts.push(context);
      const phone = new Phone(await context.newPage());
      phone.page.on('pageerror', (error) => uncaughtErrors.push(error));
      await phone.launch(user, options);
      return phone;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },
});

export { expect };
