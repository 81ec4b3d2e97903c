import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { selectUser } from '../../store/sessionSlice';

export function StaffScreen({ navigation }) {
  const { t } = useTranslation();
  const isAdmin = useSelector(selectUser)?.role === 'admin';
  return (
    <Screen header={<Header leading="none" title={t('staff.title')} />}>
      <ScrollBody>
        <EmptyState
          icon="medkit"
          title={t('staff.empty.title')}
          message={t('staff.empty.message')}
        />
        {isAdmin && (
          <>
            <SectionHeader title={t('staff.admin.title')} />
            <ListCard>
              <ListRow
                icon="restaurant"
                tone="carbs"
                title={t('foods.admin.title')}
                subtitle={t('staff.admin.foods')}
                onPress={() => navigation.navigate('AdminFoods')}
              />
            </ListCard>
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
