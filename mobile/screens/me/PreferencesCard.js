import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { Field } from '../../components/form/Field';
import { useToast } from '../../components/toast';
import { selectPreferences, updatePreferences } from '../../store/preferencesSlice';

export function PreferencesCard() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showError } = useToast();
  const preferences = useSelector(selectPreferences);

  const savePreferences = (changes) => dispatch(updatePreferences(changes)).catch(showError);

  return (
    <Card>
      <Field label={t('me.language')}>
        <ChipGroup
          label={t('me.language')}
          value={preferences.language}
          onChange={(language) => savePreferences({ language })}
          options={[
            { value: null, label: t('me.system') },
            { value: 'en', label: 'English' },
            { value: 'zh-CN', label: '简体中文' },
          ]}
        />
      </Field>
      <Field label={t('me.theme')}>
        <ChipGroup
          label={t('me.theme')}
          value={preferences.themeName}
          onChange={(themeName) => savePreferences({ themeName })}
          options={[
            { value: null, label: t('me.system') },
            { value: 'light', label: t('me.themes.light'), icon: 'sunny' },
            { value: 'dark', label: t('me.themes.dark'), icon: 'moon' },
          ]}
        />
      </Field>
    </Card>
  );
}
