import Papa from 'papaparse';

// Each builder takes rows as objects whose keys name the columns, and returns the file's text.

function buildCsv(titlesByKey, rows, { titles, delimiter } = {}) {
  const keys = Object.keys(titlesByKey);
  const lines = [{ ...titlesByKey, ...titles }, ...rows].map((row) => keys.map((key) => row[key]));
  return Papa.unparse(lines, { delimiter });
}

const CLARITY_TITLES = {
  index: 'Index',
  time: 'Timestamp (YYYY-MM-DDThh:mm:ss)',
  event: 'Event Type',
  subtype: 'Event Subtype',
  patient: 'Patient Info',
  device: 'Device Info',
  sourceDevice: 'Source Device ID',
  glucose: 'Glucose Value (mg/dL)',
  insulin: 'Insulin Value (u)',
  carbs: 'Carb Value (grams)',
  duration: 'Duration (hh:mm:ss)',
  rate: 'Glucose Rate of Change (mg/dL/min)',
  transmitterTime: 'Transmitter Time (Long Integer)',
  transmitterId: 'Transmitter ID',
};
const LIBRE_VIEW_TITLES = {
  device: 'Device',
  serial: 'Serial Number',
  time: 'Device Timestamp',
  recordType: 'Record Type',
  history: 'Historic Glucose mmol/L',
  scan: 'Scan Glucose mmol/L',
  rapidFlag: 'Non-numeric Rapid-Acting Insulin',
  rapid: 'Rapid-Acting Insulin (units)',
  foodFlag: 'Non-numeric Food',
  carbs: 'Carbohydrates (grams)',
  servings: 'Carbohydrates (servings)',
  basalFlag: 'Non-numeric Long-Acting Insulin',
  basal: 'Long-Acting Insulin (units)',
  note: 'Notes',
  strip: 'Strip Glucose mmol/L',
  ketones: 'Ketone mmol/L',
  meal: 'Meal Insulin (units)',
  correction: 'Correction Insulin (units)',
  userChange: 'User Change Insulin (units)',
};
const MY_SUGR_TITLES = {
  date: 'Date',
  time: 'Time',
  tags: 'Tags',
  glucose: 'Blood Sugar Measurement (mmol/L)',
  pen: 'Insulin Injection Units (Pen)',
  basal: 'Basal Injection Units',
  pump: 'Insulin Injection Units (pump)',
  meal: 'Insulin (Meal)',
  correction: 'Insulin (Correction)',
  basalPercent: 'Temporary Basal Percentage',
  basalDuration: 'Temporary Basal Duration (Minutes)',
  carbs: 'Meal Carbohydrates (Grams, Factor 1)',
  mealText: 'Meal Descriptions',
  activityDuration: 'Activity Duration (Minutes)',
  activityIntensity: 'Activity Intensity',
  activityText: 'Activity Description',
  steps: 'Steps',
  note: 'Note',
  location: 'Location',
  bloodPressure: 'Blood pressure',
  weight: 'Body weight (kg)',
  hba1c: 'HbA1c (Percent)',
  ketones: 'Ketones',
  foodType: 'Food type',
  medication: 'Medication',
  timeZone: 'Timezone',
};

export function buildClarityCsv(rows, options) {
  return buildCsv(
    CLARITY_TITLES,
    rows.map((row) => ({ event: 'EGV', ...row })),
    options,
  );
}

export function buildLibreViewCsv(rows, options) {
  return buildCsv(
    LIBRE_VIEW_TITLES,
    rows.map((row) => ({ serial: 'Ab-1', recordType: 0, ...row })),
    options,
  );
}

export function buildMySugrCsv(rows, options) {
  return buildCsv(MY_SUGR_TITLES, rows, options);
}
