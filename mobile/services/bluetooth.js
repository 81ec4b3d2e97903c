import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager, fullUUID, ScanMode, State } from 'react-native-ble-plx';

import { createConnection } from './bluetoothConnection';
import { convertBleError } from './bluetoothErrors';
import { AppError } from '../domain/errors';

const ANDROID_12_API_LEVEL = 31;
const CONNECTION_TIMEOUT_MS = 40_000;
const TRANSIENT_STATES = [State.Unknown, State.Resetting];
const ERROR_CODES_BY_STATE = {
  [State.PoweredOff]: 'bluetooth_off',
  [State.Unauthorized]: 'bluetooth_permission_denied',
  [State.Unsupported]: 'bluetooth_unsupported',
};

let manager = null;

/** Creating the manager opens the iOS permission prompt, so it waits for the first use. */
function getManager() {
  manager ??= new BleManager();
  return manager;
}

async function requestAndroidPermissions() {
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  const needsLocation = Platform.Version < ANDROID_12_API_LEVEL;
  const permissions = needsLocation ? [ACCESS_FINE_LOCATION] : [BLUETOOTH_SCAN, BLUETOOTH_CONNECT];
  const results = await PermissionsAndroid.requestMultiple(permissions);
  if (permissions.every((name) => results[name] === PermissionsAndroid.RESULTS.GRANTED)) return;
  const code = needsLocation ? 'bluetooth_location_denied' : 'bluetooth_permission_denied';
  throw new AppError(code, `Permissions ${permissions.join(', ')} were not granted`);
}

/** On iOS the state is Unknown until the user has answered the permission prompt. */
function waitForStableState() {
  return new Promise((resolve) => {
    const shouldEmitCurrentState = true;
    const subscription = getManager().onStateChange((state) => {
      if (TRANSIENT_STATES.includes(state)) return;
      subscription.remove();
      resolve(state);
    }, shouldEmitCurrentState);
  });
}

export const bluetooth = {
  /** Asks for permission, and rejects unless Bluetooth can be used. */
  async requestAccess() {
    if (Platform.OS === 'android') await requestAndroidPermissions();
    const state = await waitForStableState();
    if (state === State.PoweredOn) return;
    throw new AppError(ERROR_CODES_BY_STATE[state], `state must be PoweredOn, got ${state}`);
  },

  /** Calls `onPeripheral({ id, name })` for each advertisement. Returns a function that stops. */
  startScan(serviceUuids, { onPeripheral, onError }) {
    const handleError = (error) => onError(convertBleError(error, 'bluetooth_scan_failed'));
    function handleResult(error, device) {
      if (error) handleError(error);
      else onPeripheral({ id: device.id, name: device.localName ?? device.name });
    }
    getManager()
      .startDeviceScan(serviceUuids.map(fullUUID), { scanMode: ScanMode.LowLatency }, handleResult)
      .catch(handleError);
    return () => getManager().stopDeviceScan().catch(handleError);
  },

  async connectPeripheral(peripheralId) {
    // The library's own timeout option is not used: cancelling also ends a stalled discovery.
    const timeoutId = setTimeout(
      () => bluetooth.disconnectPeripheral(peripheralId),
      CONNECTION_TIMEOUT_MS,
    );
    try {
      return await createConnection(await getManager().connectToDevice(peripheralId));
    } catch (error) {
      throw convertBleError(error, 'device_unreachable');
    } finally {
      clearTimeout(timeoutId);
    }
  },

  /** Ends a connection or an attempt at one, with its subscriptions. */
  async disconnectPeripheral(peripheralId) {
    // Rejects if the peripheral has already disconnected.
    await getManager()
      .cancelDeviceConnection(peripheralId)
      .catch(() => {});
  },
};
