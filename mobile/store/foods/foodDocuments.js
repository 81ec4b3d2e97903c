/** The foods that admins added, edited or retired. */
export const LIBRARY_CHANGES = {
  name: 'foodLibraryChanges',
  defaultValue: { cursor: 0, recordsById: {} },
};

/** A record has `isPending` until the server has its version. Deleted records stay as tombstones. */
export const CUSTOM_FOODS = {
  name: 'customFoods',
  defaultValue: { cursor: 0, recordsById: {} },
  keepAfterSignOut: true,
};

export const FAVOURITE_FOOD_IDS = {
  name: 'favouriteFoodIds',
  defaultValue: [],
  keepAfterSignOut: true,
};

/** A list of `{ foodId, name, grams }`, newest first. */
export const OWN_PORTIONS = { name: 'ownPortions', defaultValue: [], keepAfterSignOut: true };

/** A list of `{ name, items }`, newest first. */
export const SAVED_MEALS = { name: 'savedMeals', defaultValue: [], keepAfterSignOut: true };
