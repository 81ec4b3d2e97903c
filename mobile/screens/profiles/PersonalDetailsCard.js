import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { TextField } from '../../components/form/TextField';
import { useNow } from '../../components/useNow';

const SEXES = ['female', 'male', 'other'];

export function PersonalDetailsCard({ control }) {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <Card>
      <ChoiceField
        control={control}
        name="isGuardian"
        label={t('profiles.form.isGuardian')}
        options={[
          { value: false, label: t('profiles.form.self'), icon: 'person' },
          { value: true, label: t('profiles.form.dependant'), icon: 'heart' },
        ]}
      />
      <TextField
        control={control}
        name="name"
        label={t('profiles.form.name')}
        autoCapitalize="words"
      />
      <DateField
        control={control}
        name="birthDate"
        label={t('profiles.form.birthDate')}
        maximumDate={now}
      />
      <DateField
        control={control}
        name="diagnosisDate"
        label={t('profiles.form.diagnosisDate')}
        maximumDate={now}
      />
      <ChoiceField
        control={control}
        name="sex"
        label={t('profiles.form.sex')}
        options={SEXES.map((value) => ({ value, label: t(`profiles.form.sexes.${value}`) }))}
      />
    </Card>
  );
}
