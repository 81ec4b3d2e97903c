import { waitForDelay } from '../../domain/bluetooth/waitForDelay';
import { AppError } from '../../domain/errors';
import { DAY_MS, HOUR_MS } from '../../domain/time';
import { createSimulatedCgm, createSimulatedMeter } from '../bluetooth/peripherals';
import { SimulatedConnection } from '../bluetooth/SimulatedConnection';

const RADIO_DELAY_MS = 400;
const METER_INTERVAL_MS = 5 * HOUR_MS;
const METER_READING_COUNT = 48;
const METER = { id: 'simulated-meter', name: 'Demo Meter 0173' };
const CGM = { id: 'simulated-cgm', name: 'Demo Sensor 5518' };

/** Readings depend on their time alone, so a reloaded page sees the same ones. */
function listDefaultReadings() {
  const firstIndex = Math.floor(Date.now() / METER_INTERVAL_MS) - METER_READING_COUNT + 1;
  return Array.from({ length: METER_READING_COUNT }, (_, offset) => {
    const index = firstIndex + offset;
    const mgdl = Math.round(135 + 60 * Math.sin(index));
    return { timeMs: index * METER_INTERVAL_MS, mgdl, meal: index % 3 };
  });
}

function getSimulation() {
  return { readings: listDefaultReadings(), packetIntervalMs: 10, ...window.bluetoothSimulation };
}

let connection = null;

/** A simulated meter and CGM. docs/devices.md lists the fields of `window.bluetoothSimulation`. */
export const bluetooth = {
  async requestAccess() {
    const { accessErrorCode } = getSimulation();
    if (accessErrorCode) throw new AppError(accessErrorCode, 'Simulated access error');
  },

  startScan(serviceUuids, { onPeripheral }) {
    const peripherals = getSimulation().isOutOfRange ? [] : [METER, CGM];
    const timeoutId = setTimeout(() => peripherals.forEach(onPeripheral), RADIO_DELAY_MS);
    return () => clearTimeout(timeoutId);
  },

  async connectPeripheral(peripheralId) {
    const simulation = getSimulation();
    await waitForDelay(simulation.connectionDelayMs ?? RADIO_DELAY_MS);
    if (simulation.isOutOfRange) throw new AppError('device_unreachable', 'Simulated timeout');
    const peripheral =
      peripheralId === METER.id
        ? createSimulatedMeter(simulation)
        : createSimulatedCgm({ startTimeMs: (Math.floor(Date.now() / DAY_MS) - 1) * DAY_MS });
    connection = new SimulatedConnection(peripheral, simulation);
    return connection;
  },

  disconnectPeripheral: async () => connection?.closeConnection(),
};
