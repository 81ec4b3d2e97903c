import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PortionSheet } from './PortionSheet';
import { RemovedItemRow, ReviewItemRow } from './ReviewItemRow';
import { Button } from '../../components/Button';
import { FoodPickerSheet } from '../../components/foods/FoodPickerSheet';
import { ListCard } from '../../components/ListCard';
import { createAddedItem, setItemAmount, swapItemFood } from '../../domain/photoReview';

/** The meal's foods and the sheets that change them. An index of `items.length` is a new food. */
export function ReviewItemList({ items, onItemChange }) {
  const { t } = useTranslation();
  // `{ index }` picks a food, and `{ index, food }` its portion.
  const [sheet, setSheet] = useState(null);
  const sheetItem = items[sheet?.index];

  function completeSheet(item) {
    onItemChange(sheet.index, item);
    setSheet(null);
  }

  function handleFoodPick(food) {
    if (sheetItem) completeSheet(swapItemFood(sheetItem, food));
    else setSheet({ ...sheet, food });
  }

  function handleAmountSubmit(amount) {
    completeSheet(
      sheetItem ? setItemAmount(sheetItem, amount) : createAddedItem(sheet.food, amount),
    );
  }

  function renderItem(item, index) {
    const handleChange = (newItem) => onItemChange(index, newItem);
    if (item.isRemoved) return <RemovedItemRow key={index} item={item} onChange={handleChange} />;
    return (
      <ReviewItemRow
        key={index}
        item={item}
        onChange={handleChange}
        onPortionPress={() => setSheet({ index, food: item.food })}
        onOtherFoodPress={() => setSheet({ index })}
      />
    );
  }

  return (
    <>
      <ListCard>
        {items.map(renderItem)}
        <Button
          variant="plain"
          icon="add-circle"
          label={t('photo.review.addFood')}
          onPress={() => setSheet({ index: items.length })}
          style={styles.addButton}
        />
      </ListCard>
      {sheet && !sheet.food && (
        <FoodPickerSheet onPick={handleFoodPick} onDismiss={() => setSheet(null)} />
      )}
      {sheet?.food && (
        <PortionSheet
          food={sheet.food}
          initialAmount={sheetItem?.amount}
          onSubmit={handleAmountSubmit}
          onDismiss={() => setSheet(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  addButton: { justifyContent: 'flex-start', paddingHorizontal: 0 },
});
