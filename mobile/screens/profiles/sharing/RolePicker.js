import { useTranslation } from 'react-i18next';

import { Icon } from '../../../components/Icon';
import { Column } from '../../../components/Layout';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';

const ICONS_BY_ROLE = { editor: 'create', viewer: 'eye' };

export function RolePicker({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <Column role="radiogroup" aria-label={t('profiles.sharing.roleLabel')}>
      <ListCard>
        {Object.entries(ICONS_BY_ROLE).map(([role, icon]) => (
          <ListRow
            key={role}
            role="radio"
            aria-checked={role === value}
            icon={icon}
            title={t(`profiles.roles.${role}`)}
            subtitle={t(`profiles.roleHints.${role}`)}
            trailing={
              <Icon
                name={role === value ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color="primary"
              />
            }
            onPress={() => onChange(role)}
          />
        ))}
      </ListCard>
    </Column>
  );
}
