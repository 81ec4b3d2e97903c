import { StyleSheet } from 'react-native';

import { FoodRow } from './FoodRow';
import { SPACING } from '../../constants/theme';
import { ListBody } from '../ListBody';
import { ListCardCell } from '../ListCardCell';

/** A virtualised card of FoodRows. Other props go to the FlatList. */
export function FoodList({ foods, usage, onPressFood, ...listProps }) {
  return (
    <ListBody
      data={foods}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      renderItem={({ item, index }) => (
        <ListCardCell index={index} rowCount={foods.length}>
          <FoodRow food={item} usage={usage} onPress={onPressFood} />
        </ListCardCell>
      )}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { paddingBottom: SPACING.md },
});
