import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from './Button';
import { ListBody } from './ListBody';
import { QueryState } from './QueryState';
import { useTheme } from './ThemeProvider';

function NextPageFooter({ query }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isFetchingNextPage) return <ActivityIndicator color={colors.primary} />;
  if (!query.hasNextPage) return null;
  return (
    <Button variant="plain" label={t('common.loadMore')} onPress={() => query.fetchNextPage()} />
  );
}

/** A ListBody over an RTK infinite query, with its loading, error, empty and next-page states. */
export function PagedListBody({ query, emptyState, skeleton, ...props }) {
  function handleEndReached() {
    if (query.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage();
  }

  return (
    <ListBody
      data={query.currentData?.pages.flatMap((page) => page.results)}
      onRefresh={() => query.refetch({ refetchCachedPages: false }).unwrap()}
      onEndReached={handleEndReached}
      ListEmptyComponent={
        <QueryState query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryState>
      }
      ListFooterComponent={<NextPageFooter query={query} />}
      {...props}
    />
  );
}
