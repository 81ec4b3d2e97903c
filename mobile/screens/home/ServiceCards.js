import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { IconBadge } from '../../components/IconBadge';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { selectUser } from '../../store/sessionSlice';

export function ServiceCards() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canShop = useSelector((state) => selectUser(state)?.role === 'patient');
  return (
    <>
      <ListCard tone="primary">
        <ListRow
          leading={<IconBadge isFilled icon="chatbubbles" />}
          title={t('home.askCareTeam.title')}
          subtitle={t('home.askCareTeam.subtitle')}
          onPress={() => navigation.navigate('Consultations')}
        />
      </ListCard>
      {canShop && (
        <ListCard>
          <ListRow
            icon="bag-handle"
            tone="carbs"
            title={t('home.shop.title')}
            subtitle={t('home.shop.subtitle')}
            onPress={() => navigation.navigate('Shop')}
          />
        </ListCard>
      )}
    </>
  );
}
