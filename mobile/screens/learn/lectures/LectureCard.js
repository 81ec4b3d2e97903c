import { useNavigation } from '@react-navigation/native';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getLectureAppearance } from './lectureLabels';
import { ReminderButton } from './ReminderButton';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../components/ThemeProvider';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACING } from '../../../constants/theme';
import { getLectureStatus } from '../../../domain/lectures';
import { formatInstant } from '../../../locales/formatters';
import { AuthorName } from '../Byline';

function DateTile({ instant, tone }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const date = new Date(instant);
  return (
    <Column
      aria-hidden
      align="center"
      style={[styles.dateTile, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Text variant="label" color={tone}>
        {moment(date).locale(t('common.formats.momentLocale')).format('ddd')}
      </Text>
      <Text variant="title" color={tone}>
        {date.getDate()}
      </Text>
    </Column>
  );
}

export function LectureCard({ lecture, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const appearance = getLectureAppearance(t, lecture, now);
  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('Lecture', { lectureId: lecture.id })}>
        <Row gap="md" align="flex-start">
          <DateTile instant={lecture.startAt} tone={appearance.tone} />
          <Column fill gap="xs">
            <Row justify="space-between" wrap>
              <Text variant="label" color="textMuted">
                {formatInstant(t, lecture.startAt)}
              </Text>
              <Pill {...appearance} />
            </Row>
            <Text variant="section">{lecture.title}</Text>
            <AuthorName user={lecture.host} variant="caption" />
          </Column>
        </Row>
      </Touchable>
      {getLectureStatus(lecture, now) === 'scheduled' && (
        <ReminderButton isCompact lecture={lecture} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  dateTile: { minWidth: 56, padding: SPACING.sm, borderRadius: RADIUS.control },
});
