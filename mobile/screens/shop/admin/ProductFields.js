import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { TextField } from '../../../components/form/TextField';
import { Row } from '../../../components/Layout';
import { SwitchRow } from '../../../components/SwitchRow';
import { PRODUCT_CATEGORIES } from '../../../domain/shop/limits';

export function ProductFields({ control }) {
  const { t } = useTranslation();
  const category = useWatch({ control, name: 'category' });
  const { field: activeField } = useController({ control, name: 'active' });
  const getFieldProps = (name) => ({ control, name, label: t(`shop.editor.${name}`) });
  const priceProps = { unit: t('shop.editor.currency'), inputMode: 'decimal', style: styles.price };
  return (
    <>
      <Card>
        <TextField {...getFieldProps('name')} />
        <TextField {...getFieldProps('brand')} />
      </Card>
      <Card title={t('shop.editor.saleTitle')}>
        <Row align="flex-start" wrap>
          <TextField {...getFieldProps('price')} {...priceProps} />
          <TextField {...getFieldProps('memberPrice')} {...priceProps} />
        </Row>
        <TextField
          {...getFieldProps('stock')}
          hint={t('shop.editor.stockHint')}
          inputMode="numeric"
        />
        <SwitchRow
          title={t('shop.editor.active')}
          subtitle={t('shop.editor.activeHint')}
          value={activeField.value}
          onValueChange={activeField.onChange}
        />
      </Card>
      <Card title={t('shop.product.about')}>
        <ChoiceField
          {...getFieldProps('category')}
          options={PRODUCT_CATEGORIES.map((value) => ({
            value,
            label: t(`shop.categoryTiles.${value}`),
          }))}
        />
        {category === 'video' && (
          <TextField
            {...getFieldProps('videoUrl')}
            hint={t('shop.editor.videoUrlHint')}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
        <TextField {...getFieldProps('description')} multiline />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  price: { flexGrow: 1, flexBasis: 140 },
});
