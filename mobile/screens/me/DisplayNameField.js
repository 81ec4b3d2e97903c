import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { TextField } from '../../components/form/TextField';
import { createNameSchema } from '../../components/form/textSchema';

export function createDisplayNameSchema(t) {
  return object({ displayName: createNameSchema(t) });
}

export function DisplayNameField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="displayName"
      label={t('me.displayName.label')}
      hint={t('me.displayName.hint')}
      placeholder={t('me.displayName.placeholder')}
      autoCapitalize="words"
      {...props}
    />
  );
}
