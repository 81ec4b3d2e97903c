import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  FORMAT_ICONS,
  formatFullDayRange,
  formatUtcOffset,
  formatZoneCity,
} from './importFormatters';
import { TimeZoneSheet } from './TimeZoneSheet';
import { Column, Row } from '../../components/Layout';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/theme';
import { joinDetails } from '../../locales/formatters';

function Detail({ label, value }) {
  return (
    <Row accessible wrap justify="space-between" style={styles.detail}>
      <Text color="textMuted">{label}</Text>
      <Text variant="bodyStrong">{value}</Text>
    </Row>
  );
}

export function FileCard({ file, fileName, profile, dayRange, timeZone, onChangeTimeZone }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handlePickTimeZone(pickedTimeZone) {
    setIsSheetOpen(false);
    onChangeTimeZone(pickedTimeZone);
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon={FORMAT_ICONS[file.format.name]}
          title={t(`fileImport.formats.${file.format.name}.name`)}
          subtitle={fileName}
        />
        <Column style={styles.details}>
          <Detail label={t('fileImport.preview.profile')} value={profile.name} />
          {dayRange && (
            <Detail label={t('fileImport.preview.dates')} value={formatFullDayRange(t, dayRange)} />
          )}
          <Detail label={t('fileImport.preview.unit')} value={t(`common.units.${file.unit}`)} />
        </Column>
        {file.needsTimeZone && (
          <ListRow
            icon="globe"
            tone="neutral"
            title={t('fileImport.timeZone.title')}
            subtitle={joinDetails([formatZoneCity(t, timeZone), formatUtcOffset(timeZone)])}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ListCard>
      {isSheetOpen && (
        <TimeZoneSheet
          timeZone={timeZone}
          onPick={handlePickTimeZone}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  details: { paddingVertical: SPACING.sm },
  detail: { paddingVertical: SPACING.xs },
});
