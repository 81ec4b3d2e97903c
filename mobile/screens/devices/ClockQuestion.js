import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Column, Row } from '../../components/Layout';
import { Quantity } from '../../components/Quantity';
import { Text } from '../../components/Text';
import { createEntryTime, getEntryDay } from '../../domain/time';
import { formatDay, formatEntryTime } from '../../locales/formatters';

function ClockCard({ label, tone, entryTime }) {
  const { t } = useTranslation();
  return (
    <Card accessible style={styles.clock}>
      <Column align="center">
        <Text variant="label">{label}</Text>
        <Quantity variant="title" color={tone} value={formatEntryTime(entryTime)} />
        <Text variant="caption" color="textMuted">
          {formatDay(t, getEntryDay(entryTime), 'full')}
        </Text>
      </Column>
    </Card>
  );
}

/** Calls `onAnswer(shouldCorrectClock)`. */
export function ClockQuestion({ clockMismatch: { deviceClockMs, phoneTimeMs }, onAnswer }) {
  const { t } = useTranslation();
  const meterTime = { time: new Date(deviceClockMs).toISOString(), utcOffsetMinutes: 0 };
  const phoneTime = createEntryTime(new Date(phoneTimeMs));
  return (
    <EmptyState
      icon="time"
      tone="warning"
      title={t('devices.clock.title')}
      message={t('devices.clock.message')}
    >
      <Row align="stretch">
        <ClockCard label={t('devices.clock.meter')} tone="warning" entryTime={meterTime} />
        <ClockCard label={t('devices.clock.phone')} tone="primary" entryTime={phoneTime} />
      </Row>
      <Button label={t('devices.clock.correct')} onPress={() => onAnswer(true)} />
      <Button variant="tinted" label={t('devices.clock.keep')} onPress={() => onAnswer(false)} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  clock: { flex: 1 },
});
