import { convertCustomFood } from '../domain/foods/customFoods';

export const BOWL = { name: 'bowl', nameZh: '碗', grams: 150, isApproximate: true };

export function buildFood(overrides) {
  return {
    id: 'rice',
    name: 'Rice',
    carbsPer100g: 28.2,
    category: 'grains',
    state: 'cooked',
    source: 'usda',
    fibreConvention: 'included',
    portions: [BOWL],
    custom: false,
    ...overrides,
  };
}

/** Builds a custom food that was entered per serving, by default without a weight. */
export function buildServingFood(overrides) {
  return convertCustomFood({
    id: 'bun',
    name: 'Bun',
    basis: 'perServing',
    carbsG: 12.5,
    ...overrides,
  });
}
