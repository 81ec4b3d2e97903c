import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TextField } from '../../components/form/TextField';
import { ListCard } from '../../components/ListCard';
import { SwitchRow } from '../../components/SwitchRow';
import { SPACING } from '../../constants/theme';

export function SaveFoodCard({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'shouldSaveFood' });
  return (
    <ListCard>
      <SwitchRow
        title={t('label.save.title')}
        subtitle={t('label.save.subtitle')}
        value={field.value}
        onValueChange={field.onChange}
      />
      {field.value && (
        <TextField control={control} name="name" label={t('label.save.name')} style={styles.name} />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  name: { paddingVertical: SPACING.md },
});
