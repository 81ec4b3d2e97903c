import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ArticleCard, FeaturedArticleCard } from './ArticleCards';
import { listTopicOptions } from './articleLabels';
import { SeriesCarousel } from './SeriesCarousel';
import { useArticleList } from './useArticleList';
import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { EmptyState } from '../../../components/EmptyState';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { PagedListBody } from '../../../components/PagedListBody';
import { SearchField } from '../../../components/SearchField';
import { SectionHeader } from '../../../components/SectionHeader';
import { useDebouncedSearch } from '../../../components/useDebouncedSearch';
import { CoverSkeleton } from '../CoverSkeleton';
import { NextLectureCard } from '../lectures/NextLectureCard';

function LanguageHeading({ title, language, onChange }) {
  const { t } = useTranslation();
  const otherLanguage = language === 'en' ? 'zh-CN' : 'en';
  return (
    <Row justify="space-between" wrap>
      <SectionHeader title={title} />
      <Chip
        icon="language"
        label={t(`learn.articles.showLanguage.${otherLanguage}`)}
        onPress={() => onChange(otherLanguage)}
      />
    </Row>
  );
}

export function ArticlesView() {
  const { t, i18n } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [topic, setTopic] = useState(null);
  const [selectedLanguage, setSelectedLanguage] = useState(null);
  const search = useDebouncedSearch(searchText);
  const language = selectedLanguage ?? i18n.language;
  const { query, isSavedList } = useArticleList({ topic, search, language });
  const isBrowsing = !search && !isSavedList;
  const emptyKey = search ? 'learn.articles.noMatch' : 'learn.articles.empty';

  const listHeader = (
    <Column gap="sm">
      <SearchField
        label={t('learn.articles.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <ChipGroup
        isScrollable
        label={t('learn.articles.topic')}
        options={[{ value: null, label: t('learn.articles.all') }, ...listTopicOptions(t)]}
        value={topic}
        onChange={setTopic}
      />
      {isSavedList && <Notice icon="download" message={t('learn.articles.savedOnly')} />}
      {isBrowsing && !topic && (
        <Column gap="md">
          <SeriesCarousel language={language} />
          <NextLectureCard />
        </Column>
      )}
      {isBrowsing && (
        <LanguageHeading
          title={topic ? t(`learn.topics.${topic}`) : t('learn.articles.latest')}
          language={language}
          onChange={setSelectedLanguage}
        />
      )}
    </Column>
  );
  return (
    <PagedListBody
      query={query}
      ListHeaderComponent={listHeader}
      renderItem={({ item, index }) =>
        isBrowsing && index === 0 ? (
          <FeaturedArticleCard article={item} />
        ) : (
          <ArticleCard article={item} />
        )
      }
      skeleton={<CoverSkeleton />}
      emptyState={
        <EmptyState
          icon={search ? 'search' : 'book'}
          title={t(`${emptyKey}.title`)}
          message={t(`${emptyKey}.message`)}
        />
      }
    />
  );
}
