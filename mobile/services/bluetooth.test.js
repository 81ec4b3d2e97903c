import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { bluetooth } from './bluetooth';
import { CHARACTERISTICS } from '../domain/bluetooth/uuids';

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(() => mockManager),
}));

const managerCountAtImport = BleManager.mock.calls.length;
const CONTROL_POINT = CHARACTERISTICS.meterRecordAccess;
const UNBONDED_ERROR = { errorCode: 402, attErrorCode: 5 };

const characteristic = {
  uuid: '00002a52-0000-1000-8000-00805f9b34fb',
  read: jest.fn(),
  writeWithResponse: jest.fn(),
  monitor: jest.fn(),
};
const service = {
  uuid: '00001808-0000-1000-8000-00805f9b34fb',
  characteristics: async () => [characteristic],
};
const device = {
  discoverAllServicesAndCharacteristics: jest.fn(),
  services: async () => [service],
};
const mockManager = {
  cancelDeviceConnection: jest.fn(async () => device),
  connectToDevice: jest.fn(async () => device),
  onStateChange: jest.fn(),
  startDeviceScan: jest.fn(async () => {}),
};

function mockStates(...states) {
  mockManager.onStateChange.mockImplementation((listener) => {
    Promise.resolve().then(() => states.forEach(listener));
    return { remove: jest.fn() };
  });
}

function mockAndroid(apiLevel) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

afterEach(() => jest.useRealTimers());

test('creates no manager at import', () => {
  expect(managerCountAtImport).toBe(0);
});

test('waits for the state to leave Unknown', async () => {
  mockStates('Unknown', 'PoweredOn');

  await expect(bluetooth.requestAccess()).resolves.toBeUndefined();
});

test.each([
  ['PoweredOff', 'bluetooth_off'],
  ['Unauthorized', 'bluetooth_permission_denied'],
  ['Unsupported', 'bluetooth_unsupported'],
])('rejects access in state %s', async (state, code) => {
  mockStates(state);

  await expect(bluetooth.requestAccess()).rejects.toMatchObject({ code });
});

test.each([
  [30, ['ACCESS_FINE_LOCATION'], 'bluetooth_location_denied'],
  [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT'], 'bluetooth_permission_denied'],
])('Android API level %d requires %p', async (apiLevel, names, code) => {
  mockAndroid(apiLevel);
  const requestMultiple = jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});

  await expect(bluetooth.requestAccess()).rejects.toMatchObject({ code });

  expect(requestMultiple).toHaveBeenCalledWith(names.map((name) => `android.permission.${name}`));
});

test('reports disabled location services during a scan', () => {
  const onError = jest.fn();
  bluetooth.startScan(['1808'], { onError });
  const [, , listener] = mockManager.startDeviceScan.mock.lastCall;

  listener({ errorCode: 601 }, null);

  expect(onError.mock.lastCall[0].code).toBe('bluetooth_location_off');
});

test('cancels a connection attempt after 40 seconds', () => {
  mockManager.connectToDevice.mockReturnValueOnce(new Promise(() => {}));
  bluetooth.connectPeripheral('meter');

  jest.advanceTimersByTime(40_000);

  expect(mockManager.cancelDeviceConnection).toHaveBeenCalledWith('meter');
});

describe('a connection', () => {
  let connection;

  beforeEach(async () => {
    connection = await bluetooth.connectPeripheral('meter');
  });

  test('distinguishes one characteristic in two services', () => {
    expect(connection.hasCharacteristic(CHARACTERISTICS.cgmRecordAccess)).toBe(false);
  });

  test('writes raw bytes as base64', async () => {
    await connection.writeValue(CONTROL_POINT, [1, 3, 1, 0xff, 0x80]);

    expect(characteristic.writeWithResponse).toHaveBeenCalledWith('AQMB/4A=');
  });

  test('delivers bytes above 0x7F unchanged', () => {
    const onValue = jest.fn();
    connection.monitorValue(CONTROL_POINT, { onValue });

    characteristic.monitor.mock.lastCall[0](null, { value: 'sP8=' });

    expect([...onValue.mock.lastCall[0]]).toEqual([0xb0, 0xff]);
  });

  test('reports a disconnection to a subscriber', async () => {
    characteristic.monitor.mockImplementationOnce((listener) => listener({ errorCode: 201 }, null));

    const error = await new Promise((onError) =>
      connection.monitorValue(CONTROL_POINT, { onError }),
    );

    expect(error.code).toBe('device_disconnected');
  });

  test('retries a read while Android is bonding', async () => {
    mockAndroid(34);
    characteristic.read
      .mockRejectedValueOnce(UNBONDED_ERROR)
      .mockResolvedValueOnce({ value: 'Bw==' });

    const [bytes] = await Promise.all([
      connection.readValue(CONTROL_POINT),
      jest.runAllTimersAsync(),
    ]);

    expect([...bytes]).toEqual([7]);
  });

  test('reports a cancelled iOS pairing prompt', async () => {
    characteristic.read.mockRejectedValueOnce(UNBONDED_ERROR);

    await expect(connection.readValue(CONTROL_POINT)).rejects.toMatchObject({
      code: 'device_bonding_failed',
    });
  });
});
