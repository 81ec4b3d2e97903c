// Usage: npm run evaluate:foods -- FILE. See docs/food-catalog.md for the columns of FILE.
import { getPathArgument, readCsv } from './csv';
import curatedFoods from '../../mobile/domain/foods/generated/curatedFoods.json';
import usdaFoods from '../../mobile/domain/foods/generated/usdaFoods.json';
import { createFoodLibrary } from '../../mobile/domain/foods/search';

function isExpectedFood(food, row) {
  const namePattern = new RegExp(row.expected_name_regex, 'i');
  return (
    [food.name, food.nameZh].some((name) => name && namePattern.test(name)) &&
    food.carbsPer100g >= Number(row.carbs_min_per_100g) &&
    food.carbsPer100g <= Number(row.carbs_max_per_100g)
  );
}

const rows = readCsv(getPathArgument('npm run evaluate:foods -- FILE'));
const library = createFoodLibrary();
let passCount = 0;

for (const row of rows) {
  const [food] = library.searchFoods(row.query, { languageTag: row.language });
  if (food && isExpectedFood(food, row)) {
    passCount += 1;
  } else {
    const result = food ? `${food.name}, ${food.carbsPer100g} g` : 'no result';
    console.log(`FAIL ${row.query} (${row.language}, ${row.kind}): ${result}`);
  }
}

const foodCount = curatedFoods.length + usdaFoods.length;
console.log(JSON.stringify({ queryCount: rows.length, passCount, foodCount }));
