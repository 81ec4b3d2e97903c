import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LectureCard } from './LectureCard';
import { useLecturePolling } from './useLecturePolling';
import { useListLecturesInfiniteQuery } from '../../../api/learningApi';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { PagedListBody } from '../../../components/PagedListBody';
import { Text } from '../../../components/Text';
import { useNow } from '../../../components/useNow';
import { getWeekRange } from '../../../domain/lectures';
import { addDays, getLocalDay } from '../../../domain/time';
import { formatDayRange, joinDetails } from '../../../locales/formatters';

const WEEK_NAMES_BY_OFFSET = { '-1': 'last', 0: 'current', 1: 'next' };

function WeekPager({ weekStart, weekOffset, onChange }) {
  const { t } = useTranslation();
  const firstDay = getLocalDay(new Date(weekStart));
  const dayRange = formatDayRange(t, { firstDay, lastDay: addDays(firstDay, 6) });
  const weekName = WEEK_NAMES_BY_OFFSET[weekOffset];
  return (
    <Row>
      <IconButton
        icon="chevron-back"
        background="surface"
        label={t('learn.week.earlier')}
        onPress={() => onChange(weekOffset - 1)}
      />
      <Column fill>
        <Text variant="section" align="center" role="heading">
          {weekName ? t(`learn.week.${weekName}`) : dayRange}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {joinDetails([weekName && dayRange, t('learn.lectures.localTime')])}
        </Text>
      </Column>
      <IconButton
        icon="chevron-forward"
        background="surface"
        label={t('learn.week.later')}
        onPress={() => onChange(weekOffset + 1)}
      />
    </Row>
  );
}

export function LectureWeekView() {
  const { t } = useTranslation();
  const now = useNow();
  const [weekOffset, setWeekOffset] = useState(0);
  const weekRange = getWeekRange(now, weekOffset);
  const query = useListLecturesInfiniteQuery(weekRange, useLecturePolling());
  return (
    <PagedListBody
      query={query}
      ListHeaderComponent={
        <WeekPager weekStart={weekRange.since} weekOffset={weekOffset} onChange={setWeekOffset} />
      }
      renderItem={({ item }) => <LectureCard lecture={item} now={now} />}
      emptyState={
        <EmptyState
          icon="videocam"
          title={t('learn.week.emptyTitle')}
          message={t('learn.week.emptyMessage')}
        >
          {weekOffset !== 0 && (
            <Button
              variant="tinted"
              label={t('learn.week.showCurrent')}
              onPress={() => setWeekOffset(0)}
            />
          )}
        </EmptyState>
      }
    />
  );
}
