import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '../../components/IconBadge';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useTheme } from '../../components/ThemeProvider';
import { RADIUS, SPACING } from '../../constants/theme';
import { formatDay, formatInstant } from '../../locales/formatters';

const EVENT_APPEARANCE = {
  ended: { icon: 'stop-circle', tone: 'neutral' },
  scheduled: { icon: 'calendar', tone: 'primary', isFilled: true },
  done: { icon: 'checkmark-circle', tone: 'success' },
  missed: { icon: 'alert-circle', tone: 'warning' },
  started: { icon: 'flag', tone: 'primary' },
};

function TimelineEvent({ kind, dateText, notes, onEditNotes }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLast = kind === 'started';
  return (
    <Row gap="md" align="stretch">
      <Column align="center">
        <IconBadge {...EVENT_APPEARANCE[kind]} />
        {!isLast && <View style={[styles.connector, { backgroundColor: colors.border }]} />}
      </Column>
      <Column fill gap="xs" style={!isLast && styles.content}>
        <Row align="flex-start">
          <Column fill accessible>
            <Text variant="bodyStrong">{t(`care.timeline.events.${kind}`)}</Text>
            <Text variant="caption" color="textMuted">
              {dateText}
            </Text>
          </Column>
          {onEditNotes && kind !== 'scheduled' && (
            <IconButton
              icon="create-outline"
              color="primary"
              label={t('care.timeline.editNotes', { date: dateText })}
              onPress={onEditNotes}
            />
          )}
        </Row>
        {notes ? <Text selectable>{notes}</Text> : null}
      </Column>
    </Row>
  );
}

/** The plan's events, newest first. `onEditNotes(followUp)` makes past follow-ups editable. */
export function PlanTimeline({ plan, onEditNotes }) {
  const { t } = useTranslation();
  return (
    <View>
      {plan.endDate && <TimelineEvent kind="ended" dateText={formatDay(t, plan.endDate, 'full')} />}
      {plan.followUps.map((followUp) => (
        <TimelineEvent
          key={followUp.id}
          kind={followUp.status}
          dateText={
            followUp.doneAt
              ? formatInstant(t, followUp.doneAt, 'full')
              : formatDay(t, followUp.dueDate, 'full')
          }
          notes={followUp.notes}
          onEditNotes={onEditNotes && (() => onEditNotes(followUp))}
        />
      ))}
      <TimelineEvent kind="started" dateText={formatDay(t, plan.intensiveStart, 'full')} />
    </View>
  );
}

const styles = StyleSheet.create({
  connector: { flex: 1, width: 2, marginVertical: SPACING.xs, borderRadius: RADIUS.full },
  content: { paddingBottom: SPACING.xl },
});
