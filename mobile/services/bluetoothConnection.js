import { fullUUID } from 'react-native-ble-plx';

import { convertBleError, isAwaitingBond } from './bluetoothErrors';
import { waitForDelay } from '../domain/bluetooth/waitForDelay';

const BONDING_TIMEOUT_MS = 40_000;
const BONDING_RETRY_DELAY_MS = 2000;

const decodeBase64 = (text) => Uint8Array.from(atob(text ?? ''), (byte) => byte.charCodeAt(0));
const encodeBase64 = (bytes) => btoa(String.fromCharCode(...bytes));
const buildKey = (uuids) => uuids.map(fullUUID).join('/');

/** The library has no bonding call: the system bonds when a protected value is first used. */
async function runWhenBonded(runOperation) {
  const deadlineMs = Date.now() + BONDING_TIMEOUT_MS;
  for (;;) {
    try {
      return await runOperation();
    } catch (error) {
      const shouldRetry = isAwaitingBond(error) && Date.now() < deadlineMs;
      if (!shouldRetry) throw convertBleError(error, 'device_disconnected');
      await waitForDelay(BONDING_RETRY_DELAY_MS);
    }
  }
}

/** Never resolves: a subscription ends with an error, at the latest on disconnection. */
function monitorUntilError(characteristic, onValue) {
  return new Promise((resolve, reject) => {
    characteristic.monitor((error, update) => {
      if (error) reject(error);
      else onValue(decodeBase64(update.value));
    });
  });
}

/** Wraps a connected `device`. Values are bytes, and `uuids` is `[service, characteristic]`. */
export async function createConnection(device) {
  await device.discoverAllServicesAndCharacteristics();
  const characteristics = new Map();
  for (const service of await device.services()) {
    for (const characteristic of await service.characteristics()) {
      characteristics.set(buildKey([service.uuid, characteristic.uuid]), characteristic);
    }
  }
  const getCharacteristic = (uuids) => characteristics.get(buildKey(uuids));

  return {
    hasCharacteristic: (uuids) => characteristics.has(buildKey(uuids)),

    async readValue(uuids) {
      const { value } = await runWhenBonded(() => getCharacteristic(uuids).read());
      return decodeBase64(value);
    },

    async writeValue(uuids, bytes) {
      await runWhenBonded(() => getCharacteristic(uuids).writeWithResponse(encodeBase64(bytes)));
    },

    monitorValue(uuids, { onValue, onError }) {
      runWhenBonded(() => monitorUntilError(getCharacteristic(uuids), onValue)).catch(onError);
    },
  };
}
