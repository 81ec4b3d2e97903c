import { useState } from 'react';

import { createEstimatedItems, createRepeatedItems } from '../../domain/photoReview';

/** Holds the estimate's and the repeat meal's items apart, so that switching loses no edit. */
export function useMealReview(estimate, library) {
  const [initialLists] = useState(() => ({
    estimated: createEstimatedItems(estimate.items, library),
    repeated: createRepeatedItems(estimate.repeatMeal?.items ?? [], library),
  }));
  const [lists, setLists] = useState(initialLists);
  const [isRepeatUsed, setIsRepeatUsed] = useState(false);
  const listName = isRepeatUsed ? 'repeated' : 'estimated';
  const items = lists[listName];

  /** An `index` of `items.length` appends `item`. */
  function setItem(index, item) {
    const newItems = [...items];
    newItems[index] = item;
    setLists({ ...lists, [listName]: newItems });
  }

  return { items, setItem, isEdited: lists !== initialLists, isRepeatUsed, setIsRepeatUsed };
}
