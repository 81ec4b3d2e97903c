import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { Quantity } from '../../components/Quantity';
import { ENTRY_TYPE_APPEARANCE } from '../../constants/entryAppearance';
import { findAuthorName } from '../../domain/profiles';
import { formatInsulinQuantity } from '../../locales/entryFormatters';
import { formatAge, joinDetails } from '../../locales/formatters';

export function LastInsulinRow({ dose, profile, now }) {
  const { t } = useTranslation();
  const authorName = findAuthorName(profile, dose);
  return (
    <ListRow
      accessible
      {...ENTRY_TYPE_APPEARANCE.insulin}
      title={joinDetails([t('home.lastInsulin'), t(`common.insulinKinds.${dose.insulinKind}`)])}
      subtitle={joinDetails([
        formatAge(t, dose.time, now),
        authorName && t('common.byAuthor', { name: authorName }),
      ])}
      trailing={<Quantity {...formatInsulinQuantity(t, dose.insulinUnits)} />}
    />
  );
}
