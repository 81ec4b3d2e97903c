import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { computeGlucoseAxis } from '../../../domain/glucose/chartGeometry';
import { formatGlucose } from '../../../domain/glucose/units';
import { formatGlucoseRange } from '../../../locales/entryFormatters';
import { Card } from '../../Card';
import { RangeTrack } from '../../charts/RangeTrack';
import { Column, Row } from '../../Layout';
import { Quantity } from '../../Quantity';
import { Text } from '../../Text';

function MealContextRow({ mealContext, domain, profile }) {
  const { t } = useTranslation();
  const name = t(`common.mealTags.${mealContext.mealTag}`);
  const readings = t('log.readingCount', { count: mealContext.readingCount });
  const mean = formatGlucose(mealContext.meanMmol, profile.unit);
  const range = formatGlucoseRange(mealContext.minMmol, mealContext.maxMmol, profile.unit);
  return (
    <Row
      accessible
      role="img"
      aria-label={t('analysis.meals.summary', { name, readings, mean, range })}
    >
      <Column style={styles.name}>
        <Text variant="label">{name}</Text>
        <Text variant="caption" color="textMuted">
          {readings}
        </Text>
      </Column>
      <RangeTrack {...mealContext} domain={domain} targetRange={profile} />
      <Column align="flex-end" style={styles.values}>
        <Quantity variant="section" value={mean} />
        <Text variant="small" color="textMuted" align="right">
          {range}
        </Text>
      </Column>
    </Row>
  );
}

export function MealContextCard({ mealContexts, profile }) {
  const { t } = useTranslation();
  if (mealContexts.length === 0) {
    return <Card title={t('analysis.meals.title')} subtitle={t('analysis.meals.empty')} />;
  }
  const extremesMmol = mealContexts.flatMap(({ minMmol, maxMmol }) => [minMmol, maxMmol]);
  const { domain } = computeGlucoseAxis(extremesMmol, profile);
  const subtitle = t('analysis.meals.subtitle', { unit: t(`common.units.${profile.unit}`) });
  return (
    <Card title={t('analysis.meals.title')} subtitle={subtitle}>
      <Column>
        {mealContexts.map((mealContext) => (
          <MealContextRow
            key={mealContext.mealTag}
            mealContext={mealContext}
            domain={domain}
            profile={profile}
          />
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { width: '28%', minWidth: 82, paddingVertical: 6 },
  values: { width: '20%', minWidth: 58 },
});
