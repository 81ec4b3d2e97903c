import { DeviceImportScreen } from '../../screens/devices/DeviceImportScreen';
import { DevicesScreen } from '../../screens/devices/DevicesScreen';

export const DEVICE_ROUTES = [
  // { profileId }
  { name: 'Devices', component: DevicesScreen },
  // { profileId, device? }; device comes from useDevices. Without it, a new device is paired.
  { name: 'DeviceImport', component: DeviceImportScreen },
];
