// 16-bit numbers that the Bluetooth SIG assigns.

export const SERVICES = {
  currentTime: '1805',
  glucose: '1808',
  deviceInformation: '180a',
  cgm: '181f',
};

/** Each is `[service, characteristic]`: a device can repeat a characteristic in a vendor service. */
export const CHARACTERISTICS = {
  currentTime: [SERVICES.currentTime, '2a2b'],
  systemId: [SERVICES.deviceInformation, '2a23'],
  model: [SERVICES.deviceInformation, '2a24'],
  serial: [SERVICES.deviceInformation, '2a25'],
  manufacturer: [SERVICES.deviceInformation, '2a29'],
  meterDateTime: [SERVICES.glucose, '2a08'],
  meterMeasurement: [SERVICES.glucose, '2a18'],
  meterContext: [SERVICES.glucose, '2a34'],
  meterRecordAccess: [SERVICES.glucose, '2a52'],
  cgmRecordAccess: [SERVICES.cgm, '2a52'],
  cgmMeasurement: [SERVICES.cgm, '2aa7'],
  cgmFeature: [SERVICES.cgm, '2aa8'],
  cgmStatus: [SERVICES.cgm, '2aa9'],
  cgmStartTime: [SERVICES.cgm, '2aaa'],
};
