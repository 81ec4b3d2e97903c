// USDA foods are bundled as arrays, which take under half the space of objects.
export const USDA_ID_PREFIX = 'usda-';

const ROW_FIELDS = [
  'id',
  'name',
  'category',
  'state',
  'eatenFormId',
  'carbsPer100g',
  'fibrePer100g',
  'proteinPer100g',
  'fatPer100g',
];

export function packUsdaFood(food) {
  return [
    ...ROW_FIELDS.map((field) => food[field] ?? null),
    ...food.portions.map(({ name, grams }) => [name, grams]),
  ];
}

export function unpackUsdaFood(row) {
  const portions = row
    .slice(ROW_FIELDS.length)
    .map(([name, grams]) => ({ name, grams, isApproximate: false }));
  const food = { source: 'usda', fibreConvention: 'included', portions, custom: false };
  ROW_FIELDS.forEach((field, index) => {
    if (row[index] !== null) food[field] = row[index];
  });
  return food;
}
