import { Platform } from 'react-native';
import { BleAndroidErrorCode, BleATTErrorCode, BleErrorCode } from 'react-native-ble-plx';

import { AppError } from '../domain/errors';

const ADAPTER_ERROR_CODES = {
  [BleErrorCode.BluetoothUnsupported]: 'bluetooth_unsupported',
  [BleErrorCode.BluetoothUnauthorized]: 'bluetooth_permission_denied',
  [BleErrorCode.BluetoothPoweredOff]: 'bluetooth_off',
  [BleErrorCode.LocationServicesDisabled]: 'bluetooth_location_off',
};
const UNBONDED_ATT_CODES = [
  BleATTErrorCode.InsufficientAuthentication,
  BleATTErrorCode.InsufficientEncryption,
];
// The Glucose Service's own code, and the common one, for a write that precedes the subscriptions.
const UNSUBSCRIBED_ATT_CODES = [0x81, 0xfd];
// CBError.peerRemovedPairingInformation, which the library has no name for.
const IOS_BOND_REMOVED_CODE = 14;

function isBondingError({ attErrorCode, androidErrorCode, iosErrorCode }) {
  return (
    UNBONDED_ATT_CODES.includes(attErrorCode) ||
    androidErrorCode === BleAndroidErrorCode.AuthFail ||
    iosErrorCode === IOS_BOND_REMOVED_CODE
  );
}

/** Android fails operations while its passkey dialog is open; iOS holds them until it closes. */
export function isAwaitingBond(error) {
  if (Platform.OS !== 'android' || error.errorCode === BleErrorCode.DeviceDisconnected)
    return false;
  // The library reports ATT codes from 0x80 as androidErrorCode.
  return isBondingError(error) || UNSUBSCRIBED_ATT_CODES.includes(error.androidErrorCode);
}

/** Converts a BleError into an AppError, whose code is `defaultCode` unless the cause is known. */
export function convertBleError(error, defaultCode) {
  const deviceCode = isBondingError(error) ? 'device_bonding_failed' : defaultCode;
  const code = ADAPTER_ERROR_CODES[error.errorCode] ?? deviceCode;
  return new AppError(code, error.message, { cause: error });
}
