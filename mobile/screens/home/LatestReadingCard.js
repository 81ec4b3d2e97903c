import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { TrendChart } from '../../components/charts/TrendChart';
import { Column, Row } from '../../components/Layout';
import { RangePill } from '../../components/log/RangePill';
import { Pill } from '../../components/Pill';
import { Quantity } from '../../components/Quantity';
import { Text } from '../../components/Text';
import { HOUR_MS } from '../../domain/time';
import { formatEntryQuantity } from '../../locales/entryFormatters';
import { formatAge, joinDetails } from '../../locales/formatters';

const STALE_AGE_MS = 3 * HOUR_MS;
const TREND_DURATION_MS = 12 * HOUR_MS;

function RecentTrend({ entries, profile, now }) {
  // An entry can be newer than `now`, which only ticks periodically.
  const endMs = Math.max(now.getTime(), ...entries.map((entry) => Date.parse(entry.time)));
  const startMs = endMs - TREND_DURATION_MS;
  const trendEntries = entries.filter((entry) => Date.parse(entry.time) >= startMs);
  return <TrendChart entries={trendEntries} profile={profile} liveDomain={[startMs, endMs]} />;
}

export function LatestReadingCard({ reading, recentEntries, profile, now }) {
  const { t } = useTranslation();
  const isStale = now - Date.parse(reading.time) > STALE_AGE_MS;
  return (
    <Card>
      <Column>
        <Row justify="space-between" wrap>
          <Text variant="caption" color="textMuted">
            {joinDetails([t('home.latestReading'), formatAge(t, reading.time, now)])}
          </Text>
          {isStale ? (
            <Pill tone="neutral" icon="time" label={t('home.staleReading')} />
          ) : (
            <RangePill glucoseMmol={reading.glucoseMmol} profile={profile} />
          )}
        </Row>
        <Quantity
          variant="display"
          color={isStale ? 'textMuted' : 'text'}
          {...formatEntryQuantity(t, reading, profile.unit)}
        />
        <RecentTrend entries={recentEntries} profile={profile} now={now} />
      </Column>
    </Card>
  );
}
