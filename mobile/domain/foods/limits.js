// The server's serializers own these limits; limits.test.js checks them against openapi.yaml.

export const GRAMS_LIMITS = { min: 0.1, max: 5000, decimalCount: 2 };
// A whole turkey is a portion, though no meal holds one.
export const PORTION_GRAMS_LIMITS = { ...GRAMS_LIMITS, max: 10_000 };
export const PER_100G_LIMITS = { min: 0, max: 100, decimalCount: 2 };

export const MAX_FOOD_NAME_LENGTH = 200;
export const MAX_MEAL_ITEM_COUNT = 50;
export const MAX_PORTION_COUNT = 8;
export const MAX_ALIAS_COUNT = 40;
