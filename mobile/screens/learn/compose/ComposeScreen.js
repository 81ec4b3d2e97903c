import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ARTICLE_DRAFT_DOCUMENT } from './composeForms';
import {
  useListArticlesInfiniteQuery,
  useListLecturesInfiniteQuery,
} from '../../../api/learningApi';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { PagedListBody } from '../../../components/PagedListBody';
import { Screen } from '../../../components/Screen';
import { useNow } from '../../../components/useNow';
import { useDocument } from '../../../store/documents';
import { selectUserId } from '../../../store/sessionSlice';
import { ArticleCard } from '../articles/ArticleCards';
import { LectureCard } from '../lectures/LectureCard';
import { SectionTabs } from '../SectionTabs';

function OwnArticleList({ userId }) {
  const { t } = useTranslation();
  return (
    <PagedListBody
      query={useListArticlesInfiniteQuery({ author: userId })}
      renderItem={({ item }) => <ArticleCard article={item} />}
      emptyState={
        <EmptyState
          icon="create"
          title={t('learn.compose.noArticlesTitle')}
          message={t('learn.compose.noArticlesMessage')}
        />
      }
    />
  );
}

function OwnLectureList({ userId }) {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <PagedListBody
      query={useListLecturesInfiniteQuery({ host: userId })}
      renderItem={({ item }) => <LectureCard lecture={item} now={now} />}
      emptyState={
        <EmptyState
          icon="videocam"
          title={t('learn.compose.noLecturesTitle')}
          message={t('learn.compose.noLecturesMessage')}
        />
      }
    />
  );
}

export function ComposeScreen({ navigation }) {
  const { t } = useTranslation();
  const userId = useSelector(selectUserId);
  const [section, setSection] = useState('articles');
  const [{ currentData: draft }] = useDocument(ARTICLE_DRAFT_DOCUMENT);
  const footer =
    section === 'articles' ? (
      <Button
        icon="create"
        label={draft ? t('learn.articleEditor.continueDraft') : t('learn.articleEditor.new')}
        onPress={() => navigation.navigate('NewArticle')}
      />
    ) : (
      <Button
        icon="calendar"
        label={t('learn.lectureEditor.new')}
        onPress={() => navigation.navigate('LectureEditor', {})}
      />
    );
  return (
    <Screen
      header={
        <Header title={t('learn.compose.title')} subtitle={t('learn.compose.subtitle')}>
          <SectionTabs value={section} onChange={setSection} />
        </Header>
      }
      footer={footer}
    >
      {section === 'articles' ? (
        <OwnArticleList userId={userId} />
      ) : (
        <OwnLectureList userId={userId} />
      )}
    </Screen>
  );
}
