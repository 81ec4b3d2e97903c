import path from 'node:path';

import { createSession, readSignInCode } from './api';
import { API_URL, SCREENSHOT_OPTIONS } from './environment';
import { expect, t } from './fixtures';
import { auditScreen } from './screenAudit';

const ANIMATION_DURATION_MS = 400;

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
export const getRadio = (scope, name) => scope.getByRole('radio', { name, exact: true });
export const getTextbox = (scope, name) => scope.getByRole('textbox', { name, exact: true });

/** Finds text on the screen in front. Covered screens stay in the page, hidden. */
export function getText(scope, text) {
  const page = scope.page?.() ?? scope;
  const isInFront = page.locator(':visible:not([aria-hidden="true"] *)');
  return scope.getByText(text, { exact: true }).and(isInFront);
}

export function openTab(page, routeName) {
  return page.getByRole('tab', { name: t(`common.tabs.${routeName}`), exact: true }).click();
}

export function confirmDialog(page, label) {
  return getButton(page.getByRole('alertdialog'), label).click();
}

/** Completes the open date or time picker. `value` is in an HTML input's format. */
export async function pickDateTime(page, value) {
  await page.getByTestId('date-time-input').fill(value);
  await getButton(page, t('common.done')).click();
}

function routeRequests(page, apiPath, handleRoute) {
  return page.route((url) => url.origin === API_URL && url.pathname === apiPath, handleRoute);
}

/** Answers the page's requests to `apiPath` with `{ status, json }` instead of the server. */
export function stubRequests(page, apiPath, response) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  return routeRequests(page, apiPath, (route) => route.fulfill({ ...response, headers }));
}

export function refuseRequests(page, apiPath, { status, code }) {
  return stubRequests(page, apiPath, { status, json: { code, message: code } });
}

/** Leaves the page's requests to `apiPath` unanswered, to show a loading state. */
export function stallRequests(page, apiPath) {
  return routeRequests(page, apiPath, () => {});
}

export function allowRequests(page, apiPath) {
  return routeRequests(page, apiPath, (route) => route.continue());
}

export async function requestSignInCode(page, phone) {
  await getTextbox(page, t('auth.signIn.phone')).fill(phone);
  await getButton(page, t('auth.signIn.sendCode')).click();
  await expect(getTextbox(page, t('auth.code.label'))).toBeAttached();
}

export async function signInWithSmsCode(page, phone) {
  await requestSignInCode(page, phone);
  await getTextbox(page, t('auth.code.label')).fill(await readSignInCode(phone));
  await expect(getTextbox(page, t('auth.code.label'))).not.toBeAttached();
}

/** Signs a new device in. A phone number has one code at a time, so this does not use the code. */
export async function signIn(page, phone) {
  const json = await createSession(phone);
  await getButton(page, t('auth.disclaimer.accept')).click();
  await requestSignInCode(page, phone);
  await stubRequests(page, '/auth/sign-in', { json });
  await getTextbox(page, t('auth.code.label')).fill('000000');
  await expect(getTextbox(page, t('auth.code.label'))).not.toBeAttached();
  await allowRequests(page, '/auth/sign-in');
}

/** Returns the details of the calls named `name` that the preview's stand-ins recorded. */
export async function listNativeCalls(page, name) {
  const calls = await page.evaluate(() => window.nativeCalls);
  return calls.filter((call) => call.name === name).map((call) => call.detail);
}

export async function saveScreenshot(page, name) {
  // Dialogs and toasts animate in JavaScript, which Playwright cannot fast-forward.
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const directory = path.join(__dirname, '../../screenshots', SCREENSHOT_OPTIONS || 'light');
  await page.screenshot({ path: path.join(directory, `${name}.png`), animations: 'disabled' });
  await auditScreen(page, name);
}
