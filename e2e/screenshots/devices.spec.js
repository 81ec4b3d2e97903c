import {
  getButton,
  getText,
  getTextbox,
  refuseRequests,
  saveScreenshot,
  stallRequests,
} from '../support/actions';
import { createPatientAccount } from '../support/api';
import {
  buildMeterReadings,
  CGM_ADVERTISED_NAME,
  createSiblingWithMeter,
  importFromDevice,
  METER_ADVERTISED_NAME,
  METER_MODEL,
  pairDevice,
  signInToDevices,
  simulateBluetooth,
} from '../support/deviceActions';
import { expect, t, test } from '../support/fixtures';
import { getRow } from '../support/profileActions';

async function captureState(page, name, text) {
  await expect(getText(page, text)).toBeVisible();
  await saveScreenshot(page, `devices-${name}`);
}

test('pairing and managing devices', async ({ page }) => {
  await signInToDevices(page, await createPatientAccount());
  await captureState(page, 'empty', t('devices.empty.title'));

  const latestReadings = [{ isControlSolution: true }, { meal: 1 }, { meal: 2, mgdl: 205 }, {}];
  const readings = buildMeterReadings([...Array(60).fill({}), ...latestReadings]);
  await simulateBluetooth(page, { readings, connectionDelayMs: 3000, packetIntervalMs: 80 });
  await getButton(page, t('devices.pair')).click();
  await captureState(page, 'scan', METER_ADVERTISED_NAME);
  await getRow(page, METER_ADVERTISED_NAME).click();
  await captureState(page, 'connecting', t('devices.progress.connecting.title'));
  await captureState(page, 'transfer', t('devices.progress.transferring.title'));
  await captureState(page, 'result', t('devices.result.title', { count: 63 }));
  await getButton(page, t('common.done')).click();

  await pairDevice(page, { packetIntervalMs: 0 }, CGM_ADVERTISED_NAME);
  await getButton(page, t('common.done')).click();
  await getButton(page, t('devices.manage', { name: METER_MODEL })).click();
  await getTextbox(page, t('devices.name')).fill('School meter');
  await captureState(page, 'rename', t('devices.nameHint'));
  await getButton(page, t('common.save')).click();
  await expect(getTextbox(page, t('devices.name'))).toBeHidden();
  await captureState(page, 'list', 'School meter');

  await page.context().setOffline(true);
  await captureState(page, 'offline', t('common.offline'));
  await getButton(page, t('devices.manage', { name: 'School meter' })).click();
  await getButton(page, t('devices.unpair.action')).click();
  await captureState(page, 'unpair', t('devices.unpair.message'));
});

test('Bluetooth and server failures', async ({ page }) => {
  const account = await createPatientAccount();
  const listPath = `/profiles/${account.profile.id}/devices`;
  await refuseRequests(page, listPath, { status: 500, code: 'server_error' });
  await signInToDevices(page, account);
  await captureState(page, 'error', t('common.loadFailed'));
  await stallRequests(page, listPath);
  await getButton(page, t('common.retry')).click();
  await saveScreenshot(page, 'devices-loading');

  await simulateBluetooth(page, { accessErrorCode: 'bluetooth_permission_denied' });
  await getButton(page, t('devices.pair')).click();
  await captureState(page, 'denied', t('errors.bluetooth_permission_denied'));
  await simulateBluetooth(page, { accessErrorCode: 'bluetooth_off' });
  await getButton(page, t('common.retry')).click();
  await captureState(page, 'bluetooth-off', t('errors.bluetooth_off'));

  await simulateBluetooth(page, { isOutOfRange: true });
  await page.clock.install();
  await getButton(page, t('common.retry')).click();
  await expect(getText(page, t('devices.scan.searching'))).toBeVisible();
  await page.clock.fastForward(30_000);
  await captureState(page, 'not-found', t('errors.device_not_found'));
});

test('import problems', async ({ page }) => {
  await signInToDevices(page, await createPatientAccount());
  const readings = buildMeterReadings(Array(20).fill({}));
  await pairDevice(page, { readings, clockErrorMinutes: -60, disconnectAfterPacketCount: 12 });
  await captureState(page, 'clock', t('devices.clock.title'));
  await getButton(page, t('devices.clock.correct')).click();
  await captureState(page, 'interrupted', t('devices.result.interrupted', { count: 12 }));
  await getButton(page, t('common.done')).click();
  await importFromDevice(page, { isOutOfRange: true });
  await captureState(page, 'unreachable', t('errors.device_unreachable'));
});

test('the meter of a sibling', async ({ page }) => {
  const account = await createPatientAccount();
  await createSiblingWithMeter(account);
  await signInToDevices(page, account);
  await pairDevice(page, {});
  await captureState(page, 'reassign', t('devices.reassignment.title'));
  await getButton(page, t('devices.reassignment.confirm', { name: 'Nora' })).click();
  await captureState(page, 'reassigned', t('devices.result.title', { count: 0 }));
});
