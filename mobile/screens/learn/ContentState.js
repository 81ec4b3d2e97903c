import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CoverSkeleton } from './CoverSkeleton';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';

/** A QueryState that drops cached data once the server reports its article or lecture as gone. */
export function ContentState({ query, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (query.error?.code === 'not_found') {
    return (
      <EmptyState
        icon="eye-off"
        title={t('learn.withdrawn.title')}
        message={t('learn.withdrawn.message')}
      >
        <Button
          variant="tinted"
          label={t('learn.withdrawn.action')}
          onPress={() => navigation.goBack()}
        />
      </EmptyState>
    );
  }
  return (
    <QueryState query={query} skeleton={<CoverSkeleton />}>
      {children}
    </QueryState>
  );
}
