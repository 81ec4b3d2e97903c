import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { formatLectureStart, getLectureAppearance } from './lectureLabels';
import { LecturePlayer } from './LecturePlayer';
import { ReminderButton } from './ReminderButton';
import { useLecturePolling } from './useLecturePolling';
import {
  useDeleteLectureMutation,
  useEndLectureMutation,
  useGetLectureQuery,
} from '../../../api/learningApi';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ConfirmedActionButton } from '../../../components/ConfirmedActionButton';
import { Divider } from '../../../components/Divider';
import { Header } from '../../../components/Header';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Pill } from '../../../components/Pill';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { Text } from '../../../components/Text';
import { useNow } from '../../../components/useNow';
import { getLectureStatus } from '../../../domain/lectures';
import { selectUser } from '../../../store/sessionSlice';
import { Byline } from '../Byline';
import { ContentState } from '../ContentState';

const COUNTDOWN_INTERVAL_MS = 1000;

function StaffActions({ lecture, status }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useSelector(selectUser);
  const [endLecture] = useEndLectureMutation();
  const [deleteLecture] = useDeleteLectureMutation();
  const isHost = lecture.host.id === user.id;
  const needsReplay = status === 'ended' && !lecture.replayUrl;

  async function handleDelete() {
    await deleteLecture(lecture.id).unwrap();
    navigation.goBack();
  }

  return (
    <>
      {isHost && status === 'live' && (
        <ConfirmedActionButton
          variant="tinted"
          tone="danger"
          icon="stop-circle"
          label={t('learn.endLecture.label')}
          confirmation={{
            title: t('learn.endLecture.title'),
            message: t('learn.endLecture.message'),
          }}
          successMessage={t('learn.endLecture.done')}
          runAction={() => endLecture(lecture.id).unwrap()}
        />
      )}
      {isHost && (
        <Button
          variant="tinted"
          icon={needsReplay ? 'add-circle' : 'create-outline'}
          label={needsReplay ? t('learn.lectureEditor.addReplay') : t('learn.lectureEditor.edit')}
          onPress={() => navigation.navigate('LectureEditor', { lecture })}
        />
      )}
      {(isHost || user.role === 'admin') && (
        <ConfirmedActionButton
          variant="plain"
          tone="danger"
          icon="trash-outline"
          label={t('learn.deleteLecture.label')}
          confirmation={{
            title: t('learn.deleteLecture.title'),
            message: t('learn.deleteLecture.message'),
          }}
          successMessage={t('learn.deleteLecture.done')}
          runAction={handleDelete}
        />
      )}
    </>
  );
}

function LectureContent({ lecture }) {
  const { t } = useTranslation();
  const now = useNow(COUNTDOWN_INTERVAL_MS);
  const status = getLectureStatus(lecture, now);
  return (
    <>
      <LecturePlayer lecture={lecture} now={now} />
      <Card>
        <Row justify="space-between" wrap>
          <Text variant="label" color="textMuted">
            {formatLectureStart(t, lecture.startAt)}
          </Text>
          <Pill {...getLectureAppearance(t, lecture, now)} />
        </Row>
        <Text variant="header" role="heading">
          {lecture.title}
        </Text>
        {lecture.description ? <Text color="textMuted">{lecture.description}</Text> : null}
        <Divider />
        <Byline user={lecture.host} detail={t('learn.lectures.host')} />
      </Card>
      {status === 'scheduled' && <ReminderButton lecture={lecture} />}
      <StaffActions lecture={lecture} status={status} />
      <Notice message={t('common.referenceOnly')} />
    </>
  );
}

export function LectureScreen({ route }) {
  const { t } = useTranslation();
  const query = useGetLectureQuery(route.params.lectureId, useLecturePolling());
  return (
    <Screen header={<Header title={t('learn.lectures.title')} />}>
      <ScrollBody onRefresh={query.refetch}>
        <ContentState query={query}>
          {(lecture) => <LectureContent lecture={lecture} />}
        </ContentState>
      </ScrollBody>
    </Screen>
  );
}
