import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { FoodList } from './FoodList';
import { FoodResults } from './FoodResults';
import { LibraryState } from './LibraryState';
import { SPACING } from '../../constants/theme';
import { useFoodLibrary } from '../../store/foods/useFoodLibrary';
import { useFoodUsage } from '../../store/foods/useFoodUsage';
import { selectActiveProfile } from '../../store/sessionSlice';
import { BottomSheet } from '../BottomSheet';
import { EmptyState } from '../EmptyState';
import { Column } from '../Layout';
import { SearchField } from '../SearchField';

function FoodPicker({ onPick }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const libraryQuery = useFoodLibrary();
  const usage = useFoodUsage(useSelector(selectActiveProfile).id);
  const suggestedFoodIds = [...new Set([...usage.favouriteFoodIds, ...usage.recentFoodIds])];
  return (
    <Column fill>
      <Column style={styles.searchField}>
        <SearchField
          autoFocus
          label={t('foods.search.label')}
          value={query}
          onChangeText={setQuery}
        />
      </Column>
      <LibraryState query={libraryQuery}>
        {(library) =>
          query.trim() ? (
            <FoodResults library={library} query={query} usage={usage} onPressFood={onPick} />
          ) : (
            <FoodList
              foods={library.listFoods(suggestedFoodIds)}
              usage={usage}
              onPressFood={onPick}
              ListEmptyComponent={
                <EmptyState
                  icon="search"
                  title={t('foods.picker.emptyTitle')}
                  message={t('foods.picker.emptyMessage')}
                />
              }
            />
          )
        }
      </LibraryState>
    </Column>
  );
}

/** Food search in a sheet. Before typing it lists favourites and the active profile's recents. */
export function FoodPickerSheet({ onPick, onDismiss }) {
  const { t } = useTranslation();
  return (
    <BottomSheet isFullHeight title={t('foods.picker.title')} onDismiss={onDismiss}>
      <FoodPicker onPick={onPick} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  searchField: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
