import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PatientRow } from './PatientRow';
import { useListPatientsInfiniteQuery } from '../../../api/careApi';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { ListCardCell } from '../../../components/ListCardCell';
import { PagedListBody } from '../../../components/PagedListBody';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { useDebouncedSearch } from '../../../components/useDebouncedSearch';
import { useNow } from '../../../components/useNow';

function NoPatientsState({ search }) {
  const { t } = useTranslation();
  const reason = search ? 'noMatch' : 'empty';
  return (
    <EmptyState
      icon={search ? 'search' : 'people'}
      title={t(`care.patients.${reason}.title`)}
      message={t(`care.patients.${reason}.message`, { search })}
    />
  );
}

export function PatientsScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedSearch(searchText);
  const patientsQuery = useListPatientsInfiniteQuery(search);
  const rowCount = patientsQuery.currentData?.pages.flatMap((page) => page.results).length;
  return (
    <Screen
      header={
        <Header title={t('care.patients.title')} subtitle={t('care.patients.subtitle')}>
          <SearchField
            label={t('care.patients.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </Header>
      }
    >
      <PagedListBody
        query={patientsQuery}
        emptyState={<NoPatientsState search={search} />}
        contentContainerStyle={styles.list}
        keyboardDismissMode="on-drag"
        renderItem={({ item, index }) => (
          <ListCardCell index={index} rowCount={rowCount}>
            <PatientRow patient={item} now={now} />
          </ListCardCell>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
});
