export const FOOD_CATEGORY_ICONS = {
  grains: 'restaurant',
  bread: 'layers',
  dishes: 'flame',
  takeaway: 'fast-food',
  meat: 'fish',
  dairy: 'egg',
  vegetables: 'leaf',
  fruit: 'nutrition',
  legumesNuts: 'ellipse',
  snacks: 'bag-handle',
  sweets: 'ice-cream',
  drinks: 'cafe',
  condiments: 'color-fill',
  lowTreatments: 'flash',
  other: 'basket',
};

export const CUSTOM_FOOD_ICON = 'person';
