import { useTranslation } from 'react-i18next';

import { useLastDoses } from './useLastDoses';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useNow } from '../../components/useNow';
import { ENTRY_TYPE_APPEARANCE } from '../../constants/entryAppearance';
import { formatInsulinQuantity } from '../../locales/entryFormatters';
import { formatAge } from '../../locales/formatters';

const COMBINABLE_TYPES = ['glucose', 'carbs', 'insulin', 'ketones'];

/** Offers the types that are often logged together and are not in `visibleTypes`. */
export function AddSectionCard({ profileId, visibleTypes, onAdd }) {
  const { t } = useTranslation();
  const now = useNow();
  const { doses } = useLastDoses(profileId, now);
  const offeredTypes = COMBINABLE_TYPES.filter((type) => !visibleTypes.includes(type));

  function getHint(type) {
    if (type !== 'insulin') return t(`entry.sectionHints.${type}`);
    if (!doses) return undefined;
    if (doses.length === 0) return t('entry.lastDose.none');
    const [{ insulinUnits, insulinKind, time }] = doses;
    return t('entry.lastDose.summary', {
      ...formatInsulinQuantity(t, insulinUnits),
      kind: t(`common.insulinKinds.${insulinKind}`),
      age: formatAge(t, time, now),
    });
  }

  if (offeredTypes.length === 0) return null;
  return (
    <ListCard>
      {offeredTypes.map((type) => (
        <ListRow
          key={type}
          {...ENTRY_TYPE_APPEARANCE[type]}
          title={t(`entry.addSection.${type}`)}
          subtitle={getHint(type)}
          trailing={<Icon name="add" size={24} />}
          onPress={() => onAdd(type)}
        />
      ))}
    </ListCard>
  );
}
