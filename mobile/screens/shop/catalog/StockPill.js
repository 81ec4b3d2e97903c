import { useTranslation } from 'react-i18next';

import { Pill } from '../../../components/Pill';

export const LOW_STOCK_COUNT = 5;

export function StockPill({ stock: count, style }) {
  const { t } = useTranslation();
  if (count === 0) return <Pill tone="neutral" label={t('shop.stock.soldOut')} style={style} />;
  if (count <= LOW_STOCK_COUNT) {
    return <Pill tone="warning" label={t('shop.stock.low', { count })} style={style} />;
  }
  return <Pill tone="success" label={t('shop.stock.available', { count })} style={style} />;
}
