import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { LibraryFoodEditor } from './LibraryFoodEditor';
import { useGetLibraryFoodQuery } from '../../../api/foodsApi';
import { Header } from '../../../components/Header';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';

export function AdminFoodScreen({ route }) {
  const { foodId } = route.params;
  const { t } = useTranslation();
  const foodQuery = useGetLibraryFoodQuery(foodId ?? skipToken);
  if (!foodId || foodQuery.currentData) return <LibraryFoodEditor food={foodQuery.currentData} />;
  return (
    <Screen header={<Header title={t('foods.admin.edit')} />}>
      <ScrollBody>
        <QueryState query={foodQuery} />
      </ScrollBody>
    </Screen>
  );
}
