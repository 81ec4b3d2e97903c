import { object, string } from 'yup';

import { createDecimalSchema } from '../../../components/form/decimalSchema';
import { createRequiredTextSchema } from '../../../components/form/textSchema';
import { parseDecimal } from '../../../domain/numbers';
import { PRICE_LIMITS, PRODUCT_MAX_LENGTHS, STOCK_LIMITS } from '../../../domain/shop/limits';
import { convertToDecimalString, convertToFen } from '../../../domain/shop/money';

const NEW_PRODUCT = {
  category: 'cgm',
  name: '',
  brand: '',
  description: '',
  price: '',
  memberPrice: '',
  stock: '',
  videoUrl: '',
  active: true,
  imagePath: null,
};

/** `newImage` is a chosen picture that is not uploaded yet. */
export function convertToProductValues(product = NEW_PRODUCT) {
  return { ...product, stock: String(product.stock), newImage: null };
}

function isWithinPrice(memberPriceText, { parent }) {
  const price = parseDecimal(parent.price);
  return price === null || (parseDecimal(memberPriceText) ?? 0) <= price;
}

export function createProductSchema(t) {
  const priceSchema = createDecimalSchema(t, {
    limits: PRICE_LIMITS,
    unit: t('shop.editor.currency'),
  });
  return object({
    name: createRequiredTextSchema(t, PRODUCT_MAX_LENGTHS.name),
    brand: createRequiredTextSchema(t, PRODUCT_MAX_LENGTHS.brand),
    description: createRequiredTextSchema(t, PRODUCT_MAX_LENGTHS.description),
    price: priceSchema,
    memberPrice: priceSchema.test(
      'withinPrice',
      t('shop.editor.memberPriceTooHigh'),
      isWithinPrice,
    ),
    stock: createDecimalSchema(t, { limits: STOCK_LIMITS, unit: '' }),
    videoUrl: string().when('category', {
      is: 'video',
      then: () =>
        createRequiredTextSchema(t, PRODUCT_MAX_LENGTHS.videoUrl).matches(
          /^https:\/\/\S+$/i,
          t('shop.editor.invalidVideoUrl'),
        ),
    }),
  });
}

/** The stock is sent only if the admin changed it from `expectedStock`. */
export function convertToProductBody(values, expectedStock) {
  const { category, name, brand, description, active } = values;
  const convertPrice = (text) => convertToDecimalString(convertToFen(parseDecimal(text)));
  const stock = parseDecimal(values.stock);
  return {
    category,
    name,
    brand,
    description,
    active,
    price: convertPrice(values.price),
    memberPrice: convertPrice(values.memberPrice),
    videoUrl: category === 'video' ? values.videoUrl : undefined,
    stockEdit: stock === expectedStock ? undefined : { expected: expectedStock, new: stock },
  };
}
