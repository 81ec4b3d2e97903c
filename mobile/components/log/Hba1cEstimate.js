import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { HBA1C_REQUIRED_DAY_COUNT } from '../../domain/glucose/hba1c';
import { formatDayRange } from '../../locales/formatters';
import { Column } from '../Layout';
import { Quantity } from '../Quantity';
import { Text } from '../Text';
import { useTheme } from '../ThemeProvider';

function DayProgress({ dayCount }) {
  const { colors } = useTheme();
  return (
    <View style={styles.progress}>
      {Array.from({ length: HBA1C_REQUIRED_DAY_COUNT }, (_, index) => {
        const backgroundColor = index < dayCount ? colors.primary : colors.border;
        return <View key={index} style={[styles.segment, { backgroundColor }]} />;
      })}
    </View>
  );
}

/** The predicted HbA1c with its dates, or the progress towards enough qualifying days. */
export function Hba1cEstimate({ hba1c }) {
  const { t } = useTranslation();
  if (hba1c.percent === null) {
    return (
      <Column>
        <Text variant="bodyStrong">{t('analysis.hba1c.notEnoughData')}</Text>
        <DayProgress dayCount={hba1c.qualifyingDayCount} />
        <Text variant="caption" color="textMuted">
          {t('analysis.hba1c.progress', {
            dayCount: hba1c.qualifyingDayCount,
            requiredDayCount: HBA1C_REQUIRED_DAY_COUNT,
          })}
        </Text>
      </Column>
    );
  }
  return (
    <Column>
      <Quantity
        variant="title"
        value={`${hba1c.percent.toFixed(1)}%`}
        unit={t('analysis.hba1c.estimate')}
      />
      <Text variant="caption" color="textMuted">
        {formatDayRange(t, hba1c)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', gap: 2, marginVertical: SPACING.xs },
  segment: { flex: 1, height: 5, borderRadius: RADIUS.full },
});
