import { test as baseTest, expect } from '@playwright/test';

import { LANGUAGE, PREVIEW_PORT } from './environment';
import { createI18n } from '../../mobile/locales/i18n';

export { expect };
export { default as testLogins } from '../../mobile/dev/testLogins.json';

/** The app's translations, so that one script drives the screens in either language. */
export const { t } = createI18n(LANGUAGE);

// Chromium logs each refused or offline request as an error.
const NETWORK_ERROR_PATTERN = /^(Failed to load resource|WebSocket connection)/;

// react-native-web logs these for options that libraries pass to it and that are valid on a phone.
const WEB_ONLY_WARNINGS = [
  'props.pointerEvents is deprecated. Use style.pointerEvents',
  'Animated: `useNativeDriver` is not supported because the native animated module is missing. ' +
    'Falling back to JS-based animation. To resolve this, add `RCTAnimation` module to this app, ' +
    'or remove `useNativeDriver`. Make sure to run `bundle exec pod install` first. Read more ' +
    'about autolinking: https://github.com/react-native-community/cli/blob/master/docs/autolinking.md',
];

function isUnexpectedMessage(text) {
  return !NETWORK_ERROR_PATTERN.test(text) && !WEB_ONLY_WARNINGS.includes(text);
}

export const test = baseTest.extend({
  /** Opens the app on a new device: a browser context with its own storage. */
  openDevice: async ({ browser }, provideFixture) => {
    const contexts = [];
    const messages = [];
    await provideFixture(async (contextOptions) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      // The bundler's live-reload socket would reload the page when a test goes offline.
      await context.routeWebSocket(new RegExp(`:${PREVIEW_PORT}/`), () => {});
      const page = await context.newPage();
      page.on('pageerror', (error) => messages.push(error.stack));
      page.on('console', (message) => {
        if (['error', 'warning'].includes(message.type())) messages.push(message.text());
      });
      await page.goto('/');
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(messages.filter(isUnexpectedMessage)).toEqual([]);
  },

  page: async ({ openDevice }, provideFixture) => provideFixture(await openDevice()),
});
