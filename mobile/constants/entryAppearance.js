export const ENTRY_TYPE_APPEARANCE = {
  glucose: { icon: 'water', tone: 'primary' },
  insulin: { icon: 'eyedrop', tone: 'insulin' },
  carbs: { icon: 'restaurant', tone: 'carbs' },
  exercise: { icon: 'walk', tone: 'exercise' },
  note: { icon: 'create', tone: 'neutral' },
  ketones: { icon: 'flask', tone: 'ketones' },
};

export const MEAL_TAG_ICONS = {
  fasting: 'sunny',
  beforeMeal: 'restaurant',
  afterMeal: 'cafe',
  bedtime: 'bed',
  night: 'moon',
  other: 'ellipsis-horizontal',
};

export const BAND_ICONS = {
  veryLow: 'warning',
  low: 'arrow-down-circle',
  inRange: 'checkmark-circle',
  high: 'arrow-up-circle',
  veryHigh: 'warning',
};
