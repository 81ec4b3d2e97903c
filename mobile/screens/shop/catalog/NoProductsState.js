import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';

/** The empty state of a product list. `children` are the next action. */
export function NoProductsState({ search, children }) {
  const { t } = useTranslation();
  const name = search ? 'noMatches' : 'noProducts';
  return (
    <EmptyState
      icon={search ? 'search' : 'storefront'}
      title={t(`shop.${name}.title`, { search })}
      message={t(`shop.${name}.message`)}
    >
      {children}
    </EmptyState>
  );
}
