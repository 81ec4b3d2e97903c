import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { isUnprepared } from '../../domain/foods/catalog';

export function UnpreparedNotice({ food }) {
  const { t } = useTranslation();
  if (!isUnprepared(food)) return null;
  return <Notice tone="warning" icon="warning" message={t(`foods.stateWarnings.${food.state}`)} />;
}
