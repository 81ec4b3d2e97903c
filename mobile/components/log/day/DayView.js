import { useTranslation } from 'react-i18next';

import { DayLog } from './DayLog';
import { addDays } from '../../../domain/time';
import { formatDay } from '../../../locales/formatters';
import { Button } from '../../Button';
import { IconButton } from '../../IconButton';
import { Column, Row } from '../../Layout';
import { Text } from '../../Text';

function DayPager({ daySelection: { day, today, lastDay, selectDay } }) {
  const { t } = useTranslation();
  const relativeName = { [today]: t('common.today'), [addDays(today, -1)]: t('common.yesterday') }[
    day
  ];
  return (
    <Row gap="xs">
      <Column fill>
        <Text variant="header" role="heading">
          {relativeName ?? formatDay(t, day)}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatDay(t, day, relativeName ? 'weekday' : 'month')}
        </Text>
      </Column>
      {day !== today && (
        <Button
          isCompact
          variant="tinted"
          label={t('common.today')}
          onPress={() => selectDay(today)}
        />
      )}
      <IconButton
        icon="chevron-back"
        label={t('log.previousDay')}
        onPress={() => selectDay(addDays(day, -1))}
      />
      <IconButton
        icon="chevron-forward"
        label={t('log.nextDay')}
        disabled={day >= lastDay}
        onPress={() => selectDay(addDays(day, 1))}
      />
    </Row>
  );
}

export function DayView({ daySelection, notice, ...dayLogProps }) {
  return (
    <DayLog day={daySelection.day} {...dayLogProps}>
      {notice}
      <DayPager daySelection={daySelection} />
    </DayLog>
  );
}
