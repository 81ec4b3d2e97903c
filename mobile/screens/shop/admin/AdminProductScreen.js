import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PictureCard } from './PictureCard';
import { ProductFields } from './ProductFields';
import { convertToProductValues, createProductSchema } from './productForm';
import { useSaveProduct } from './useSaveProduct';
import { useGetCatalogProductQuery } from '../../../api/shopApi';
import { SubmitFooter } from '../../../components/form/SubmitFooter';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { useSubmit } from '../../../components/form/useSubmit';
import { Header } from '../../../components/Header';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { useToast } from '../../../components/toast';
import { useServices } from '../../../store/dependencies';

/** Edits `initialProduct`, or without it adds a product. */
function ProductEditor({ initialProduct }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createUuid } = useServices();
  const { showSuccess } = useToast();
  const [product] = useState(initialProduct);
  const [productId] = useState(() => product?.id ?? createUuid());
  const form = useForm({
    defaultValues: convertToProductValues(product),
    resolver: yupResolver(createProductSchema(t)),
  });
  const markSaved = useDiscardGuard(form.formState.isDirty);
  const saveValues = useSaveProduct({ productId, product, form });

  const [submitProduct, submitState] = useSubmit(async (values) => {
    await saveValues(values);
    markSaved();
    showSuccess(t('common.saved'));
    navigation.goBack();
  });

  return (
    <Screen
      header={
        <Header
          title={product ? t('shop.editor.title') : t('shop.catalog.add')}
          subtitle={product?.name}
        />
      }
      footer={
        <SubmitFooter
          label={t('shop.editor.save')}
          state={submitState}
          onPress={form.handleSubmit(submitProduct)}
        />
      }
    >
      <ScrollBody>
        <PictureCard productId={productId} form={form} />
        <ProductFields control={form.control} />
      </ScrollBody>
    </Screen>
  );
}

export function AdminProductScreen({ route }) {
  const { productId } = route.params;
  const { t } = useTranslation();
  const query = useGetCatalogProductQuery(productId, { skip: !productId });
  if (!productId || query.currentData) return <ProductEditor initialProduct={query.currentData} />;
  return (
    <Screen header={<Header title={t('shop.editor.title')} />}>
      <ScrollBody>
        <QueryState query={query} />
      </ScrollBody>
    </Screen>
  );
}
