import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';

/** Home's empty state. A viewer has no `onAddReading`. */
export function FirstReadingCard({ onAddReading }) {
  const { t } = useTranslation();
  return (
    <Card>
      {onAddReading ? (
        <EmptyState icon="water" title={t('home.empty.title')} message={t('home.empty.message')}>
          <Button icon="add" label={t('home.empty.action')} onPress={onAddReading} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="water"
          title={t('home.noReadingsYet')}
          message={t('home.empty.viewerMessage')}
        />
      )}
    </Card>
  );
}
