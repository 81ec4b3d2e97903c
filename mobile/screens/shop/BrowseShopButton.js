import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';

export function BrowseShopButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button icon="storefront" label={t('shop.browse')} onPress={() => navigation.popTo('Shop')} />
  );
}
