import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatLectureStart, getLectureAppearance } from './lectureLabels';
import { useLecturePolling } from './useLecturePolling';
import { useListLecturesInfiniteQuery } from '../../../api/learningApi';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { useNow } from '../../../components/useNow';
import { joinDetails } from '../../../locales/formatters';

/** Links to the lecture that is live, or else to the next one. */
export function NextLectureCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { currentData } = useListLecturesInfiniteQuery({ ended: false }, useLecturePolling());
  const lecture = currentData?.pages[0].results[0];
  if (!lecture) return null;

  const { icon, tone, label } = getLectureAppearance(t, lecture, now);
  return (
    <ListCard>
      <ListRow
        icon={icon}
        tone={tone}
        title={lecture.title}
        subtitle={joinDetails([label, formatLectureStart(t, lecture.startAt)])}
        onPress={() => navigation.navigate('Lecture', { lectureId: lecture.id })}
      />
    </ListCard>
  );
}
