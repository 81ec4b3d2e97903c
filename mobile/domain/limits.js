// The server's serializers own these limits; api/contract.test.js checks them against openapi.yaml.
import { MINUTE_MS } from './time';

export const GLUCOSE_LIMITS = {
  mmolL: { min: 1.1, max: 33.3, decimalCount: 2 },
  mgdL: { min: 20, max: 600, decimalCount: 0 },
};
export const TARGET_LOW_LIMITS = {
  mmolL: { min: 3.3, max: 8, decimalCount: 1 },
  mgdL: { min: 59, max: 144, decimalCount: 0 },
};
export const TARGET_HIGH_LIMITS = {
  mmolL: { min: 6, max: 15, decimalCount: 1 },
  mgdL: { min: 108, max: 270, decimalCount: 0 },
};
export const INSULIN_LIMITS = { min: 0, max: 100, decimalCount: 3 };
export const INSULIN_CONFIRMATION_LIMITS = { min: 0.5, max: 100, decimalCount: 1 };
export const CARBS_LIMITS = { min: 0, max: 500, decimalCount: 2 };
export const EXERCISE_LIMITS = { min: 1, max: 1440, decimalCount: 0 };
export const KETONES_LIMITS = { min: 0, max: 10, decimalCount: 2 };

export const MAX_NOTE_LENGTH = 2000;
export const MAX_NAME_LENGTH = 40;
export const MAX_INVITATION_CODE_LENGTH = 40;
export const MAX_FUTURE_OFFSET_MS = 5 * MINUTE_MS;
