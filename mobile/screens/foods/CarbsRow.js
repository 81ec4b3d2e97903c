import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Quantity } from '../../components/Quantity';
import { SPACING } from '../../constants/theme';
import { formatCarbsQuantity } from '../../locales/entryFormatters';

/** A ListRow that ends in its carbs, with a remove button beside it. */
export function CarbsRow({ carbsG, onRemove, ...rowProps }) {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <Column fill>
        <ListRow {...rowProps} trailing={<Quantity {...formatCarbsQuantity(t, carbsG)} />} />
      </Column>
      <IconButton
        icon="trash-outline"
        color="textMuted"
        label={t('foods.remove', { name: rowProps.title })}
        onPress={onRemove}
        style={styles.removeButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  removeButton: { marginRight: -SPACING.md },
});
