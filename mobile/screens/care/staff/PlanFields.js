import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { TextField } from '../../../components/form/TextField';
import { INTERVAL_MONTH_COUNTS } from '../../../domain/carePlans';

/** The fields `intervalMonths` and `notes`, with `children` between them. */
export function PlanFields({ control, intervalHint, children }) {
  const { t } = useTranslation();
  const intervalOptions = INTERVAL_MONTH_COUNTS.map((count) => ({
    value: count,
    label: t('care.editor.monthCount', { count }),
  }));
  return (
    <Card>
      <ChoiceField
        control={control}
        name="intervalMonths"
        label={t('care.interval')}
        hint={intervalHint}
        options={intervalOptions}
      />
      {children}
      <TextField
        multiline
        control={control}
        name="notes"
        label={t('care.goals')}
        placeholder={t('care.editor.goalsPlaceholder')}
        hint={t('care.editor.goalsHint')}
      />
    </Card>
  );
}
