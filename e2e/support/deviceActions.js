import { randomUUID } from 'node:crypto';

import { getButton, getText, openTab, signIn } from './actions';
import { callApi } from './api';
import { expect, t } from './fixtures';
import { getRow } from './profileActions';

export const METER_ADVERTISED_NAME = 'Demo Meter 0173';
export const CGM_ADVERTISED_NAME = 'Demo Sensor 5518';
export const METER_MODEL = 'Demo Meter M1';

/** Builds hourly readings, the last of which is a minute old. */
export function buildMeterReadings(overridesList) {
  const lastTimeMs = Date.now() - 60_000;
  return overridesList.map((overrides, index) => ({
    timeMs: lastTimeMs - (overridesList.length - 1 - index) * 3_600_000,
    mgdl: 90 + ((index * 27) % 110),
    ...overrides,
  }));
}

/** Replaces the state of mobile/dev/standIns/bluetooth.js. */
export function simulateBluetooth(page, simulation) {
  return page.evaluate((value) => {
    window.bluetoothSimulation = value;
  }, simulation);
}

export async function signInToDevices(page, account) {
  await signIn(page, account.user.phone);
  await openTab(page, 'Me');
  await getRow(page, t('me.devices')).click();
}

export async function pairDevice(page, simulation, advertisedName = METER_ADVERTISED_NAME) {
  await simulateBluetooth(page, simulation);
  await getButton(page, t('devices.pair')).click();
  await getRow(page, advertisedName).click();
}

export async function importFromDevice(page, simulation) {
  await simulateBluetooth(page, simulation);
  await getButton(page, t('devices.import')).click();
}

export async function finishImport(page, addedCount) {
  await expect(getText(page, t('devices.result.title', { count: addedCount }))).toBeVisible();
  await getButton(page, t('common.done')).click();
}

/** Gives the account a second child, who is paired with the simulated meter. */
export async function createSiblingWithMeter(account) {
  const sibling = { ...account.profile, id: randomUUID(), name: 'Theo' };
  await callApi('POST', '/profiles', { account, body: sibling });
  const body = { kind: 'meter', model: METER_MODEL, serial: 'DM4820173' };
  await callApi('PUT', `/profiles/${sibling.id}/devices/${randomUUID()}`, { account, body });
}
