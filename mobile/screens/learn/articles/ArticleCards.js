import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatReadingTime } from './articleLabels';
import { ArticleCover } from '../../../components/artwork/covers/ArticleCover';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { RADIUS, SPACING } from '../../../constants/theme';
import { joinDetails } from '../../../locales/formatters';
import { useSavedArticles } from '../../../store/savedArticles';
import { AuthorName } from '../Byline';

function ArticleLinkCard({ article, ...props }) {
  const navigation = useNavigation();
  return (
    <Card
      aria-label={article.title}
      onPress={() => navigation.push('Article', { articleId: article.id })}
      {...props}
    />
  );
}

function ArticleCaption({ article, label }) {
  const { t } = useTranslation();
  const isRead = useSavedArticles().some(({ id }) => id === article.id);
  return (
    <Row gap="xs">
      {isRead && <Icon name="checkmark-circle" size={15} color="success" />}
      <Text variant="caption" color="textMuted" style={styles.shrinkingText}>
        {joinDetails([label ?? t(`learn.topics.${article.topic}`), formatReadingTime(t, article)])}
      </Text>
    </Row>
  );
}

export function ArticleCard({ article }) {
  return (
    <ArticleLinkCard article={article} style={styles.rowCard}>
      <ArticleCover article={article} style={styles.thumbnail} />
      <Column fill gap="xs" justify="center">
        <ArticleCaption article={article} />
        <Text variant="section" numberOfLines={3}>
          {article.title}
        </Text>
        <AuthorName user={article.author} variant="caption" />
      </Column>
    </ArticleLinkCard>
  );
}

export function FeaturedArticleCard({ article }) {
  return (
    <ArticleLinkCard article={article} style={styles.coverCard}>
      <ArticleCover article={article} style={styles.cover} />
      <Column gap="xs" style={styles.featuredText}>
        <ArticleCaption article={article} />
        <Text variant="header">{article.title}</Text>
        <Text color="textMuted">{article.summary}</Text>
        <AuthorName user={article.author} variant="caption" />
      </Column>
    </ArticleLinkCard>
  );
}

export function SeriesArticleCard({ article, index }) {
  const { t } = useTranslation();
  return (
    <ArticleLinkCard article={article} style={[styles.coverCard, styles.seriesCard]}>
      <ArticleCover article={article} style={styles.cover} />
      <Column gap="xs" style={styles.seriesText}>
        <ArticleCaption article={article} label={t('learn.series.part', { number: index + 1 })} />
        <Text variant="bodyStrong" numberOfLines={3}>
          {article.title}
        </Text>
      </Column>
    </ArticleLinkCard>
  );
}

const styles = StyleSheet.create({
  rowCard: { flexDirection: 'row', padding: SPACING.md },
  thumbnail: { width: 92, minHeight: 92, maxHeight: 120, borderRadius: RADIUS.badge },
  coverCard: { gap: 0, padding: 0, overflow: 'hidden' },
  cover: { aspectRatio: 2 },
  featuredText: { padding: SPACING.lg },
  seriesCard: { width: 204 },
  seriesText: { padding: SPACING.md },
  shrinkingText: { flexShrink: 1 },
});
