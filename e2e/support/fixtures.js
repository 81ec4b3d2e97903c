import { test as baseTest, expect } from '@playwright/test';

import { LANGUAGE, PREVIEW_PORT } from './environment';
import { createI18n } from '../../mobile/locales/i18n';

export { expect };
export { default as testLogins } from '../../mobile/dev/testLogins.json';

/** The app's translations, so that one script drives the screens in either language. */
export const { t } = createI18n(LANGUAGE);

// Chromium logs each refused or offline request as an error.
const NETWORK_ERROR_PATTERN = /^(Failed to load resource|WebSocket connection)/;

export const test = baseTest.extend({
  /** Opens the app on a new device: a browser context with its own storage. */
  openDevice: async ({ browser }, provideFixture) => {
    const contexts = [];
    const errors = [];
    await provideFixture(async (contextOptions) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      // The bundler's live-reload socket would reload the page when a test goes offline.
      await context.routeWebSocket(new RegExp(`:${PREVIEW_PORT}/`), () => {});
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error.stack));
      page.on('console', (message) => {
        if (message.type() === 'error') errors.push(message.text());
      });
      await page.goto('/');
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors.filter((error) => !NETWORK_ERROR_PATTERN.test(error))).toEqual([]);
  },

  page: async ({ openDevice }, provideFixture) => provideFixture(await openDevice()),
});
