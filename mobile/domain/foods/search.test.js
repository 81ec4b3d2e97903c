import { isUnprepared } from './catalog';
import curatedFoods from './generated/curatedFoods.json';
import { createFoodLibrary } from './search';

const library = createFoodLibrary();

function searchFoodIds(query, options, foodLibrary = library) {
  return foodLibrary.searchFoods(query, options).map(({ id }) => id);
}

function createCustomFood(name) {
  return { id: 'custom-1', name, carbsPer100g: 30, portions: [], custom: true };
}

describe('English queries', () => {
  test.each([
    ['a name', 'banana', 'banana'],
    ['an alias', 'rice', 'white-rice-cooked'],
    ['a plural', 'tomatoes', 'tomato'],
    ['a singular', 'strawberry', 'strawberries'],
    ['a prefix', 'cucu', 'cucumber'],
    ['a name in spoken order', 'fried egg', 'egg-fried'],
    ['words in any order', 'juice apple', 'apple-juice'],
    ['a name without its space', 'peanutbutter', 'peanut-butter'],
    ['a missing letter', 'choclate', 'milk-chocolate'],
    ['swapped letters', 'mlik', 'milk-whole'],
    ['two typos in a long word', 'brocolli', 'broccoli-cooked'],
    ['a British word', 'aubergine', 'eggplant-cooked'],
    ['a name after an amount', '2 slices of toast', 'toast-white'],
    ['accents, capitals and spaces', '  JALAPEÑO ', 'jalapeno'],
    ['full-width letters', 'ｂａｇｅｌ', 'bagel'],
  ])('ranks the food first for %s', (kind, query, expectedId) => {
    expect(searchFoodIds(query)[0]).toBe(expectedId);
  });

  test.each([
    ['en-US', 'potato-chips'],
    ['en-GB', 'chips-thick-cut-fries'],
  ])('reads "chips" in %s as %s', (languageTag, expectedId) => {
    expect(searchFoodIds('chips', { languageTag })[0]).toBe(expectedId);
  });
});

describe('Chinese queries', () => {
  test.each([
    ['simplified characters', '苹果', 'apple'],
    ['traditional characters', '蘋果', 'apple'],
    ['a regional name', '洋芋', 'potato-boiled'],
    ['a prefix', '肉夹', 'roujiamo'],
    ['the end of a name', '夹馍', 'roujiamo'],
    ['pinyin', 'xiaomizhou', 'millet-porridge'],
    ['pinyin with separators', "xiao mi'zhou", 'millet-porridge'],
    ['pinyin initials', 'xmz', 'millet-porridge'],
    ['a homophone', '蕃茄', 'tomato'],
    ['a name after an amount', '一碗米饭', 'white-rice-cooked'],
  ])('ranks the food first for %s', (kind, query, expectedId) => {
    expect(searchFoodIds(query, { languageTag: 'zh-Hans-CN' })[0]).toBe(expectedId);
  });

  test('finds pinyin when the language is English', () => {
    expect(searchFoodIds('mifan', { languageTag: 'en-US' })[0]).toBe('white-rice-cooked');
  });

  test('lists both sweetened and unsweetened foods for an ambiguous name', () => {
    expect(searchFoodIds('豆浆', { limit: 2 })).toEqual([
      'soy-milk-unsweetened',
      'soy-milk-sweetened',
    ]);
  });
});

test.each(['', '   ', '?!', '🍕', 'xyzzy', 'constructor', 'q'.repeat(5000)])(
  'finds nothing for meaningless query %#',
  (query) => {
    expect(library.searchFoods(query)).toEqual([]);
  },
);

test.each([
  ['dried banana', 'banana'],
  ['keto bread', 'white-bread'],
  ['无糖月饼', 'mooncake'],
])('does not offer the ordinary food for "%s"', (query, ordinaryFoodId) => {
  expect(searchFoodIds(query)).not.toContain(ordinaryFoodId);
});

describe('USDA foods', () => {
  test('finds a food that only USDA lists', () => {
    expect(library.searchFoods('apple strudel')[0].name).toBe('Strudel, apple');
  });

  test('ranks a food above a USDA product that only has its flavour', () => {
    expect(searchFoodIds('vanilla milkshake')[0]).toBe('milkshake');
  });

  test('ranks them below every curated food', () => {
    const origins = searchFoodIds('banana').map((id) => (id.startsWith('usda-') ? 'U' : 'C'));

    expect(origins.join('')).toMatch(/^C+U+$/);
  });

  test('lists a favourite although curated foods would fill the results', () => {
    const chickenGizzardId = 'usda-05024';

    const foodIds = searchFoodIds('chicken', { favouriteFoodIds: [chickenGizzardId], limit: 5 });

    expect(foodIds).toContain(chickenGizzardId);
  });
});

describe('personal ranking', () => {
  test('raises a favourite', () => {
    expect(searchFoodIds('milk', { favouriteFoodIds: ['milk-skim'] })[0]).toBe('milk-skim');
  });

  test('raises a recently used food', () => {
    expect(searchFoodIds('milk', { useCountsByFoodId: { 'milk-skim': 1 } })[0]).toBe('milk-skim');
  });

  test('ranks a custom food above the bundled food of the same name', () => {
    const userLibrary = createFoodLibrary({ extraFoods: [createCustomFood('Rice')] });

    expect(searchFoodIds('rice', {}, userLibrary)[0]).toBe('custom-1');
  });

  test.each(['外婆', '包子', 'waipo', 'wpdbz'])('finds a Chinese custom food by %s', (query) => {
    const userLibrary = createFoodLibrary({ extraFoods: [createCustomFood('外婆的包子')] });

    expect(searchFoodIds(query, { languageTag: 'zh', limit: 3 }, userLibrary)).toContain(
      'custom-1',
    );
  });
});

describe('raw and dry forms', () => {
  test('keeps a much-used favourite dry food directly below its cooked form', () => {
    const options = { favouriteFoodIds: ['noodles-dry'], useCountsByFoodId: { 'noodles-dry': 99 } };

    expect(searchFoodIds('noodles', options).slice(0, 2)).toEqual([
      'noodles-cooked',
      'noodles-dry',
    ]);
  });

  test('ranks a cooked USDA food above its uncooked form', () => {
    const names = library.searchFoods('teff').map(({ name }) => name);

    expect(names).toEqual(['Teff, cooked', 'Teff, uncooked']);
  });

  test('keeps cooked rice first when a raw USDA rice is a much-used favourite', () => {
    const options = { favouriteFoodIds: ['usda-20044'], useCountsByFoodId: { 'usda-20044': 99 } };

    expect(searchFoodIds('rice', options)[0]).toBe('white-rice-cooked');
  });

  test('ranks the dry form first when the query asks for it', () => {
    expect(searchFoodIds('dry noodles')[0]).toBe('noodles-dry');
  });

  test('ranks no raw or dry food above its eaten form while any name of that form is typed', () => {
    const hazards = curatedFoods
      .filter((food) => isUnprepared(food) && food.eatenFormId)
      .flatMap(({ id, eatenFormId }) => {
        const { name, nameZh, aliases } = library.getFood(eatenFormId);
        return [name, nameZh, ...aliases]
          .flatMap((text) => Array.from(text, (letter, index) => text.slice(0, index + 1)))
          .filter((query) => {
            const foodIds = searchFoodIds(query, { favouriteFoodIds: [id] });
            return foodIds.find((foodId) => foodId === id || foodId === eatenFormId) === id;
          });
      });

    expect(hazards).toEqual([]);
  });
});

describe('changes by admins', () => {
  const editedCola = {
    id: 'cola',
    name: 'Brown fizz',
    carbsPer100g: 9,
    portions: [],
    custom: false,
  };

  test('replaces the bundled food with an edit', () => {
    const editedLibrary = createFoodLibrary({ extraFoods: [editedCola] });

    expect(editedLibrary.getFood('cola').carbsPer100g).toBe(9);
  });

  test.each(['brown fizz', 'pepsi'])(
    'finds an edited food by new name or old alias: %s',
    (query) => {
      const editedLibrary = createFoodLibrary({ extraFoods: [editedCola] });

      expect(editedLibrary.searchFoods(query)[0].name).toBe('Brown fizz');
    },
  );

  test('omits a retired food from results', () => {
    const editedLibrary = createFoodLibrary({ retiredFoodIds: ['apple'] });

    expect(searchFoodIds('apple', {}, editedLibrary)).not.toContain('apple');
  });

  test('omits a retired food from its category', () => {
    const editedLibrary = createFoodLibrary({ retiredFoodIds: ['apple'] });

    expect(editedLibrary.listCategoryFoods('fruit')[0].id).toBe('banana');
  });

  test('lists an added food in its category', () => {
    const addedFood = { ...editedCola, id: 'admin-1', category: 'other' };

    expect(createFoodLibrary({ extraFoods: [addedFood] }).listCategoryFoods('other')).toEqual([
      addedFood,
    ]);
  });
});

test('returns a USDA food with its figures and portions', () => {
  expect(library.getFood('usda-09040')).toMatchObject({
    name: 'Bananas, raw',
    carbsPer100g: 22.84,
    state: 'asEaten',
    portions: [
      { name: 'cup, mashed', grams: 225, isApproximate: false },
      { name: 'cup, sliced', grams: 150, isApproximate: false },
    ],
  });
});

test.each(['unknown', 'usda-00000', undefined])('returns no food for the id %s', (foodId) => {
  expect(library.getFood(foodId)).toBeUndefined();
});
