import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';

/** Says why a `line` from priceCart cannot be ordered, if it cannot. */
export function LineProblem({ line: { product, problem, maxQty, orderedQty } }) {
  const { t } = useTranslation();
  if (!problem) return null;
  const values = { maxQty, orderedQty, limit: product.maxQuantity };
  return (
    <Notice
      role="alert"
      tone="danger"
      icon="alert-circle"
      message={t(`shop.cart.problems.${problem}`, values)}
    />
  );
}
