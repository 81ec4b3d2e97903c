import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { ALERT_CONTENT } from './alertContent';
import { AlertSteps } from './AlertSteps';
import { CallButtons } from './CallButtons';
import { RecheckButton } from './RecheckButton';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Quantity } from '../../components/Quantity';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { useToast } from '../../components/toast';
import { SPACING } from '../../constants/theme';
import { getAlertKind } from '../../domain/alerts';
import { BAND_LIMITS_MGDL } from '../../domain/glucose/classification';
import { convertMgdlToMmol } from '../../domain/glucose/units';
import { formatEntryQuantity, formatGlucoseQuantity } from '../../locales/entryFormatters';
import { formatEntryTime } from '../../locales/formatters';
import { getProfileTextOptions } from '../../locales/profileTextOptions';
import { useProfile } from '../../store/profileHooks';
import { formatEntryValues } from '../entry/entryLabels';

function AlertSummary({ title, tone, entry, otherEntries, profile, isSaved }) {
  const { t } = useTranslation();
  const values = formatEntryValues(t, otherEntries, profile.unit);
  return (
    <Card accessible role="alert" tone={tone} style={styles.summary}>
      <Icon name="warning" color={tone} size={32} />
      <Text variant="header" color={tone} align="center" role="heading">
        {title}
      </Text>
      <Quantity variant="display" color={tone} {...formatEntryQuantity(t, entry, profile.unit)} />
      {isSaved ? (
        <Text variant="caption" color="textMuted" align="center">
          {t(values ? 'alerts.savedWith' : 'alerts.saved', {
            time: formatEntryTime(entry),
            values,
          })}
        </Text>
      ) : (
        <Text variant="label" align="center">
          {t('alerts.notSaved')}
        </Text>
      )}
    </Card>
  );
}

export function AlertScreen({ navigation, route }) {
  const { profileId, entry, otherEntries, isSaved } = route.params;
  const { t } = useTranslation();
  const { hideToast } = useToast();
  const profile = useProfile(profileId);
  const kind = getAlertKind(entry);
  const { tone, steps, isUrgent, offersHelpline, recheckKind } = ALERT_CONTENT[kind];
  const textOptions = {
    ...getProfileTextOptions(profile),
    lowLimit: formatGlucoseQuantity(t, convertMgdlToMmol(BAND_LIMITS_MGDL.low), profile.unit),
  };

  // Nothing may cover the call buttons.
  useEffect(() => {
    Keyboard.dismiss();
    hideToast();
  }, [hideToast]);

  const footer = (
    <>
      {kind === 'high' && (
        <Button
          icon="flask"
          label={t('alerts.logKetones')}
          onPress={() => navigation.replace('AddEntry', { profileId, type: 'ketones' })}
        />
      )}
      <CallButtons isUrgent={isUrgent} offersHelpline={offersHelpline} />
      {recheckKind && (
        <RecheckButton profileId={profileId} kind={recheckKind} entry={entry} isSaved={isSaved} />
      )}
      <Button
        isCompact
        variant="plain"
        tone="neutral"
        label={t('common.close')}
        onPress={() => navigation.goBack()}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <ScrollBody>
        <AlertSummary
          title={t(`alerts.titles.${kind}`, textOptions)}
          tone={tone}
          entry={entry}
          otherEntries={otherEntries}
          profile={profile}
          isSaved={isSaved}
        />
        <AlertSteps steps={steps} textOptions={textOptions} />
        <Notice message={t('common.referenceOnly')} />
        {isSaved && (
          <Button
            isCompact
            variant="plain"
            icon="create-outline"
            label={t('alerts.edit')}
            onPress={() => navigation.replace('EditEntry', { profileId, entry })}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.xs },
});
