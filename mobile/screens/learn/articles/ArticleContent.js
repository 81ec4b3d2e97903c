import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ArticleMarkdown } from './ArticleMarkdown';
import { ArticleCover } from '../../../components/artwork/covers/ArticleCover';
import { Divider } from '../../../components/Divider';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { ThemeContext, useTheme } from '../../../components/ThemeProvider';
import { createTheme, RADIUS } from '../../../constants/theme';
import { Byline } from '../Byline';

/** An article as readers and its author's preview show it. `detail` goes below the author's name. */
export function ArticleContent({ article, detail }) {
  const { t, i18n } = useTranslation();
  const { isDark } = useTheme();
  // Chinese text keeps its font weights only in the Chinese typography.
  const language = article.language === 'zh-CN' ? article.language : i18n.language;
  const theme = useMemo(() => createTheme({ isDark, language }), [isDark, language]);
  return (
    <ThemeContext value={theme}>
      <Column gap="lg">
        <ArticleCover article={article} style={styles.cover} />
        <Column gap="sm">
          <Text variant="title" role="heading">
            {article.title}
          </Text>
          <Text color="textMuted">{article.summary}</Text>
        </Column>
        <Byline user={article.author} detail={detail} />
        <Divider />
        <ArticleMarkdown markdown={article.body} />
        <Notice message={t('common.referenceOnly')} />
      </Column>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 2, borderRadius: RADIUS.card },
});
