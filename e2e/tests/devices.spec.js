import { confirmDialog, getButton, getText, listNativeCalls } from '../support/actions';
import { callApi, createPatientAccount, uploadEntries } from '../support/api';
import {
  buildMeterReadings,
  createSiblingWithMeter,
  finishImport,
  importFromDevice,
  METER_ADVERTISED_NAME,
  METER_MODEL,
  pairDevice,
  signInToDevices,
  simulateBluetooth,
} from '../support/deviceActions';
import { expect, t, test } from '../support/fixtures';
import { createCaregiverAccount, getRow } from '../support/profileActions';

async function listServerValues(account) {
  const { changes } = await uploadEntries(account, []);
  return changes.map(({ glucoseMmol }) => glucoseMmol).sort();
}

async function getServerDevice(account) {
  const [device] = await callApi('GET', `/profiles/${account.profile.id}/devices`, { account });
  return device;
}

/** Pairs a meter that holds the first two of the three `readings`. */
async function setUpPairedMeter(page) {
  const account = await createPatientAccount();
  const readings = buildMeterReadings([{ mgdl: 90 }, { mgdl: 108 }, { mgdl: 126 }]);
  await signInToDevices(page, account);
  await pairDevice(page, { readings: readings.slice(0, 2) });
  await finishImport(page, 2);
  await expect.poll(async () => (await getServerDevice(account)).lastSyncAt).not.toBeNull();
  return { account, readings };
}

test('an offline import reaches the server after reconnecting', async ({ page }) => {
  const { account, readings } = await setUpPairedMeter(page);
  const { lastSyncAt } = await getServerDevice(account);
  await page.context().setOffline(true);

  await importFromDevice(page, { readings });
  await finishImport(page, 1);
  await page.context().setOffline(false);

  await expect.poll(() => listServerValues(account)).toEqual([5, 6, 7]);
  await expect.poll(async () => (await getServerDevice(account)).lastSyncAt).not.toBe(lastSyncAt);
});

test('a second phone adds only the readings that the log lacks', async ({ page, openDevice }) => {
  const { account, readings } = await setUpPairedMeter(page);
  const secondPage = await openDevice();
  await signInToDevices(secondPage, await createCaregiverAccount(account));

  await importFromDevice(secondPage, { readings });
  await getRow(secondPage, METER_ADVERTISED_NAME).click();

  await expect.poll(() => listServerValues(account)).toEqual([5, 6, 7]);
});

test('pairing again after unpairing adds no duplicate', async ({ page }) => {
  const { account, readings } = await setUpPairedMeter(page);
  await getButton(page, t('devices.manage', { name: METER_MODEL })).click();
  await getButton(page, t('devices.unpair.action')).click();
  await confirmDialog(page, t('devices.unpair.action'));
  await expect(getText(page, t('devices.empty.title'))).toBeVisible();

  await pairDevice(page, { readings });

  await expect.poll(() => listServerValues(account)).toEqual([5, 6, 7]);
});

test('a meter that another member unpairs during the import adds nothing', async ({ page }) => {
  const { account, readings } = await setUpPairedMeter(page);
  const { id, profileId } = await getServerDevice(account);

  await importFromDevice(page, { readings, connectionDelayMs: 4000 });
  await callApi('DELETE', `/profiles/${profileId}/devices/${id}`, { account });

  await expect(getText(page, t('errors.device_not_paired'))).toBeVisible();
});

test('a meter with another serial number adds nothing', async ({ page }) => {
  await setUpPairedMeter(page);

  await importFromDevice(page, { serial: 'DM0000001' });

  await expect(getText(page, t('errors.device_mismatch'))).toBeVisible();
});

test('a meter moved from a sibling brings none of its stored readings', async ({ page }) => {
  const account = await createPatientAccount();
  await createSiblingWithMeter(account);
  await signInToDevices(page, account);

  await pairDevice(page, {});
  await getButton(page, t('devices.reassignment.confirm', { name: 'Nora' })).click();

  await expect(getText(page, t('devices.result.title', { count: 0 }))).toBeVisible();
});

test('a recent low opens the alert', async ({ page }) => {
  await signInToDevices(page, await createPatientAccount());

  await pairDevice(page, { readings: buildMeterReadings([{ mgdl: 50 }]) });

  await expect(getText(page, 'Nora’s glucose is very low')).toBeVisible();
});

test('a denied permission links to the settings', async ({ page }) => {
  await signInToDevices(page, await createPatientAccount());
  await simulateBluetooth(page, { accessErrorCode: 'bluetooth_permission_denied' });

  await getButton(page, t('devices.pair')).click();
  await getButton(page, t('common.openSettings')).click();

  expect(await listNativeCalls(page, 'openAppSettings')).toHaveLength(1);
});

test('Devices leads to file import', async ({ page }) => {
  await signInToDevices(page, await createPatientAccount());

  await getRow(page, t('devices.fileImport.title')).click();

  await expect(getButton(page, t('fileImport.chooseFile'))).toBeVisible();
});
