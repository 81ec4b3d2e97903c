import { useTranslation } from 'react-i18next';

import { formatCountdown } from './lectureLabels';
import { VideoPlaceholder, VideoPlayer } from '../../../components/VideoPlayer';
import { getLectureStatus } from '../../../domain/lectures';

export function LecturePlayer({ lecture, now }) {
  const { t } = useTranslation();
  const status = getLectureStatus(lecture, now);
  if (status === 'scheduled') {
    return (
      <VideoPlaceholder
        icon="time"
        title={formatCountdown(t, lecture.startAt, now)}
        message={t('learn.countdown.hint')}
      />
    );
  }
  if (status === 'live') return <VideoPlayer shouldAutoplay url={lecture.streamUrl} />;
  if (lecture.replayUrl) return <VideoPlayer url={lecture.replayUrl} />;
  return (
    <VideoPlaceholder
      icon="film"
      title={t('learn.lectures.noReplayTitle')}
      message={t('learn.lectures.noReplayMessage')}
    />
  );
}
