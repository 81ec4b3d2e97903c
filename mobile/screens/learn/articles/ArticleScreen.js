import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ArticleCard } from './ArticleCards';
import { ArticleContent } from './ArticleContent';
import { formatReadingTime } from './articleLabels';
import { useDeleteArticleMutation, useListArticlesInfiniteQuery } from '../../../api/learningApi';
import { ConfirmedActionButton } from '../../../components/ConfirmedActionButton';
import { Header, HeaderButton } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { SectionHeader } from '../../../components/SectionHeader';
import { useToast } from '../../../components/toast';
import { formatInstant, joinDetails } from '../../../locales/formatters';
import { removeSavedArticle, useArticle } from '../../../store/savedArticles';
import { selectUser } from '../../../store/sessionSlice';
import { ContentState } from '../ContentState';

function NextArticle({ article: { id, topic, language } }) {
  const { t } = useTranslation();
  const { currentData } = useListArticlesInfiniteQuery({ topic, language });
  const articles = currentData?.pages.flatMap((page) => page.results) ?? [];
  const nextArticle = articles[articles.findIndex((article) => article.id === id) + 1];
  if (!nextArticle) return null;
  return (
    <>
      <SectionHeader title={t('learn.articles.next')} />
      <ArticleCard article={nextArticle} />
    </>
  );
}

export function ArticleScreen({ navigation, route }) {
  const { articleId } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showError } = useToast();
  const user = useSelector(selectUser);
  const query = useArticle(articleId, showError);
  const [deleteArticle] = useDeleteArticleMutation();
  const article = query.currentData;
  const isAuthor = article?.author.id === user.id;

  async function handleDelete() {
    await deleteArticle(articleId).unwrap();
    await dispatch(removeSavedArticle(articleId));
    navigation.goBack();
  }

  // An edit must start from the server's version, not from an older saved copy.
  const editButton = isAuthor && (
    <HeaderButton
      icon="create-outline"
      label={t('common.edit')}
      disabled={query.isFetching || query.isError}
      onPress={() => navigation.navigate('EditArticle', { article })}
    />
  );
  const title = article ? t(`learn.topics.${article.topic}`) : t('learn.title');
  return (
    <Screen header={<Header title={title} actions={editButton} />}>
      <ScrollBody onRefresh={query.refetch}>
        <ContentState query={query}>
          {() => (
            <>
              <ArticleContent
                article={article}
                detail={joinDetails([
                  formatInstant(t, article.publishedAt, 'full'),
                  formatReadingTime(t, article),
                ])}
              />
              <NextArticle article={article} />
              {(isAuthor || user.role === 'admin') && (
                <ConfirmedActionButton
                  variant="plain"
                  tone="danger"
                  icon="trash-outline"
                  label={t('learn.deleteArticle.label')}
                  confirmation={{
                    title: t('learn.deleteArticle.title'),
                    message: t('learn.deleteArticle.message'),
                  }}
                  successMessage={t('learn.deleteArticle.done')}
                  runAction={handleDelete}
                />
              )}
            </>
          )}
        </ContentState>
      </ScrollBody>
    </Screen>
  );
}
