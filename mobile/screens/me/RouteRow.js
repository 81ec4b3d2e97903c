import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';

/** A row that opens route `name`, labelled by `me.<textKey>` and `me.<textKey>Hint`. */
export function RouteRow({ name, params, textKey, icon, tone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={t(`me.${textKey}`)}
      subtitle={t(`me.${textKey}Hint`)}
      onPress={() => navigation.navigate(name, params)}
    />
  );
}
