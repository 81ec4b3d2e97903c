import { useTranslation } from 'react-i18next';

import { RadioList } from '../../../components/RadioList';

const ICONS_BY_ROLE = { editor: 'create', viewer: 'eye' };

export function RolePicker({ value, onChange }) {
  const { t } = useTranslation();
  const options = Object.entries(ICONS_BY_ROLE).map(([role, icon]) => ({
    value: role,
    icon,
    title: t(`profiles.roles.${role}`),
    subtitle: t(`profiles.roleHints.${role}`),
  }));
  return (
    <RadioList
      label={t('profiles.sharing.roleLabel')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
