import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FeedFilterBar, RoleFilterSheet } from './FeedFilters';
import { PostList } from './posts/PostList';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { Header, HeaderButton } from '../../components/Header';
import { Screen } from '../../components/Screen';

const NO_FILTERS = { topic: null, role: null };

function EmptyFeed({ isFiltered, onWritePost, onClearFilters }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="people"
      title={t('community.empty.title')}
      message={isFiltered ? t('community.empty.filtered') : t('community.empty.message')}
    >
      <Button label={t('community.empty.write')} onPress={onWritePost} />
      {isFiltered && (
        <Button variant="plain" label={t('community.filters.clear')} onPress={onClearFilters} />
      )}
    </EmptyState>
  );
}

function Feed({ navigation }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isRoleSheetOpen, setIsRoleSheetOpen] = useState(false);
  useScrollToTop(listRef);

  function changeFilters(changes) {
    setFilters({ ...filters, ...changes });
    setIsRoleSheetOpen(false);
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  function openComposer() {
    navigation.navigate('NewPost', { topic: filters.topic });
  }

  const actions = (
    <>
      <HeaderButton
        icon="options-outline"
        label={t('community.filters.role')}
        onPress={() => setIsRoleSheetOpen(true)}
      />
      <HeaderButton
        icon="person-outline"
        label={t('community.profile.title')}
        onPress={() => navigation.navigate('CommunityProfile')}
      />
    </>
  );
  return (
    <Screen
      header={
        <Header
          leading="none"
          title={t('community.title')}
          subtitle={t('community.subtitle')}
          actions={actions}
        />
      }
      floatingButton={
        <FloatingButton icon="create" label={t('community.writePost')} onPress={openComposer} />
      }
    >
      <FeedFilterBar filters={filters} onChange={changeFilters} />
      <PostList
        ref={listRef}
        filters={filters}
        emptyState={
          <EmptyFeed
            isFiltered={Boolean(filters.topic ?? filters.role)}
            onWritePost={openComposer}
            onClearFilters={() => changeFilters(NO_FILTERS)}
          />
        }
      />
      {isRoleSheetOpen && (
        <RoleFilterSheet
          value={filters.role}
          onChange={(role) => changeFilters({ role })}
          onDismiss={() => setIsRoleSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

/** A new `publishedPostId` parameter resets the filters and the scroll offset, to show that post. */
export function CommunityScreen({ navigation, route }) {
  return <Feed key={route.params?.publishedPostId} navigation={navigation} />;
}
