import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { convertToProductBody } from './productForm';
import {
  useDeleteProductImageMutation,
  useLazyGetCatalogProductQuery,
  useSaveProductMutation,
  useUploadProductImageMutation,
} from '../../../api/shopApi';
import { useServices } from '../../../store/dependencies';

/** Returns a function that saves `form`'s values, then its picture. It can be called again. */
export function useSaveProduct({ productId, product, form }) {
  const { t } = useTranslation();
  const { images } = useServices();
  const [saveProduct] = useSaveProductMutation();
  const [fetchProduct] = useLazyGetCatalogProductQuery();
  const [uploadImage] = useUploadProductImageMutation();
  const [deleteImage] = useDeleteProductImageMutation();
  const expectedStockRef = useRef(product?.stock ?? 0);

  function showFieldError(name, message) {
    form.setError(name, { message }, { shouldFocus: true });
  }

  async function showCurrentStock() {
    const { stock } = await fetchProduct(productId).unwrap();
    const previousStock = expectedStockRef.current;
    expectedStockRef.current = stock;
    form.setValue('stock', String(stock));
    showFieldError('stock', t('shop.editor.stockChanged', { previousStock, stock }));
  }

  return async function saveValues(values) {
    const body = convertToProductBody(values, expectedStockRef.current);
    const { error } = await saveProduct({ productId, body });
    if (error?.code === 'stock_changed') await showCurrentStock();
    if (error?.fieldErrors?.videoUrl) showFieldError('videoUrl', t('shop.editor.invalidVideoUrl'));
    if (error) throw error;
    if (body.stockEdit) expectedStockRef.current = body.stockEdit.new;

    if (values.newImage) {
      await uploadImage({ productId, image: images.createFormPart(values.newImage) }).unwrap();
    } else if (product?.imagePath && !values.imagePath) {
      await deleteImage(productId).unwrap();
    }
  };
}
