import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { SeriesArticleCard } from './ArticleCards';
import { useListArticlesInfiniteQuery } from '../../../api/learningApi';
import { Column } from '../../../components/Layout';
import { SectionHeader } from '../../../components/SectionHeader';
import { useNow } from '../../../components/useNow';
import { SPACING } from '../../../constants/theme';
import { isNewlyDiagnosed, SERIES_TOPIC } from '../../../domain/articles';
import { getLocalDay } from '../../../domain/time';
import { useSavedArticles } from '../../../store/savedArticles';
import { selectProfiles } from '../../../store/sessionSlice';

/** The "Just diagnosed" series, for an account with a newly diagnosed profile. */
export function SeriesCarousel({ language }) {
  const { t } = useTranslation();
  const today = getLocalDay(useNow());
  const isNewFamily = useSelector(selectProfiles).some((profile) =>
    isNewlyDiagnosed(profile, today),
  );
  const query = useListArticlesInfiniteQuery(
    { topic: SERIES_TOPIC, language },
    { skip: !isNewFamily },
  );
  const readIds = useSavedArticles().map(({ id }) => id);
  const articles = query.currentData?.pages[0].results ?? [];
  if (articles.length === 0) return null;

  const readCount = articles.filter(({ id }) => readIds.includes(id)).length;
  return (
    <Column gap="sm">
      <SectionHeader
        title={t('learn.series.title')}
        detail={t('learn.series.progress', { readCount, totalCount: articles.length })}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {articles.map((article, index) => (
          <SeriesArticleCard key={article.id} article={article} index={index} />
        ))}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The bottom padding keeps the cards' shadows inside the scroll view.
  scrollView: { marginHorizontal: -SPACING.lg, marginBottom: -SPACING.md },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
