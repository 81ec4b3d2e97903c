import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { FoodList } from './FoodList';
import { useFoodSearch } from './useFoodSearch';
import { EmptyState } from '../EmptyState';

/** The foods that match `query`. `emptyAction` is the button to show when none does. */
export function FoodResults({ library, query, usage, emptyAction, onPressFood }) {
  const { t } = useTranslation();
  const foods = useFoodSearch(library, query, usage);
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <FoodList
      ref={listRef}
      foods={foods}
      usage={usage}
      onPressFood={onPressFood}
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title={t('foods.noResult.title', { query: query.trim() })}
          message={t('foods.noResult.message')}
        >
          {emptyAction}
        </EmptyState>
      }
    />
  );
}
