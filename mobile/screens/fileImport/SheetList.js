import { StyleSheet } from 'react-native';

import { ListBody } from '../../components/ListBody';
import { ListCardCell } from '../../components/ListCardCell';

/** A virtualised card of `renderRow(item)`, for a full-height sheet. Other props go to the FlatList. */
export function SheetList({ items, renderRow, ...listProps }) {
  return (
    <ListBody
      data={items}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <ListCardCell index={index} rowCount={items.length}>
          {renderRow(item)}
        </ListCardCell>
      )}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
});
