import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CITIES_KEY, formatUtcOffset, formatZoneCity } from './importFormatters';
import { SheetList } from './SheetList';
import { BottomSheet } from '../../components/BottomSheet';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { SearchField } from '../../components/SearchField';
import { SPACING } from '../../constants/theme';
import { listTimeZones } from '../../domain/import/timeZones';
import { joinDetails } from '../../locales/formatters';

/** Lists the selected zone, then the major cities that have a translation, then the rest. */
function listOptions(t, selectedZone) {
  const zones = listTimeZones();
  const majorZones = Object.keys(t(CITIES_KEY, { returnObjects: true })).map((city) =>
    zones.find((zone) => zone.endsWith(`/${city}`)),
  );
  const orderedZones = [...new Set([selectedZone, ...majorZones, ...zones])];
  return orderedZones.map((id) => ({ id, city: formatZoneCity(t, id) }));
}

function TimeZoneSearch({ timeZone: selectedZone, onPick }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const options = useMemo(() => listOptions(t, selectedZone), [selectedZone, t]);
  const searchText = query.trim().toLowerCase();

  const renderRow = ({ id, city }) => (
    <ListRow
      role="radio"
      aria-checked={id === selectedZone}
      title={city ?? formatUtcOffset(id)}
      subtitle={city && formatUtcOffset(id)}
      trailing={id === selectedZone && <Icon name="checkmark" color="primary" />}
      onPress={() => onPick(id)}
    />
  );
  return (
    <Column fill>
      <Column style={styles.searchField}>
        <SearchField
          label={t('fileImport.timeZone.search')}
          value={query}
          onChangeText={setQuery}
        />
      </Column>
      <SheetList
        items={options.filter(({ id, city }) =>
          joinDetails([id, city]).toLowerCase().includes(searchText),
        )}
        renderRow={renderRow}
        ListEmptyComponent={
          <EmptyState
            icon="globe"
            title={t('fileImport.timeZone.emptyTitle')}
            message={t('fileImport.timeZone.emptyMessage')}
          />
        }
      />
    </Column>
  );
}

export function TimeZoneSheet({ onDismiss, ...searchProps }) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isFullHeight
      title={t('fileImport.timeZone.title')}
      subtitle={t('fileImport.timeZone.hint')}
      onDismiss={onDismiss}
    >
      <TimeZoneSearch {...searchProps} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  searchField: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
