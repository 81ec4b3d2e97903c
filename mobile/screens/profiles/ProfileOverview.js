import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Quantity } from '../../components/Quantity';
import { Text } from '../../components/Text';
import { formatGlucose } from '../../domain/glucose/units';
import { formatDay, joinDetails } from '../../locales/formatters';

export function ProfileOverview({ profile }) {
  const { t } = useTranslation();
  const { targetLow, targetHigh, unit } = profile;
  return (
    <>
      <Card tone="inRange">
        <Column>
          <Text variant="label" color="inRange">
            {joinDetails([t('profiles.detail.targetRange'), t(`common.units.${unit}`)])}
          </Text>
          <Quantity
            variant="display"
            color="inRange"
            value={`${formatGlucose(targetLow, unit)}–${formatGlucose(targetHigh, unit)}`}
          />
        </Column>
      </Card>
      <ListCard>
        <ListRow
          icon="shield-checkmark"
          tone="insulin"
          title={t('profiles.form.insulinTitle')}
          subtitle={t('profiles.detail.insulinThreshold', {
            count: profile.insulinConfirmationUnits,
          })}
        />
        <ListRow
          icon="gift"
          tone="carbs"
          title={t('profiles.form.birthDate')}
          subtitle={formatDay(t, profile.birthDate, 'full')}
        />
        <ListRow
          icon="calendar"
          title={t('profiles.form.diagnosisDate')}
          subtitle={formatDay(t, profile.diagnosisDate, 'full')}
        />
      </ListCard>
    </>
  );
}
