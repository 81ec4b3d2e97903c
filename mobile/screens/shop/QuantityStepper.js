import { useTranslation } from 'react-i18next';

import { Stepper } from '../../components/Stepper';
import { useToast } from '../../components/toast';
import { useCart } from '../../store/useCart';

/** Edits the quantity of a cart `line` from priceCart. */
export function QuantityStepper({ line: { product, qty, maxQty } }) {
  const { t } = useTranslation();
  const { showError } = useToast();
  const { setQuantity } = useCart();
  return (
    <Stepper
      label={t('shop.cart.quantity', { name: product.name })}
      value={qty}
      step={1}
      limits={{ min: 1, max: maxQty, decimalCount: 0 }}
      onChange={(newQty) => setQuantity(product.id, newQty).catch(showError)}
    />
  );
}
