import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { resolveEntryTime } from './entryConversion';
import { formatDayAndTime } from './entryLabels';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { useDialogs } from '../../components/dialogs/DialogProvider';
import { Field } from '../../components/form/Field';
import { Notice } from '../../components/Notice';
import { TileGroup } from '../../components/TileGroup';
import { MEAL_TAG_ICONS } from '../../constants/entryAppearance';
import {
  convertFromPickerDate,
  convertToPickerDate,
  getLatestPickerDate,
} from '../../domain/entryTime';

const PICKED_TIME = 'picked';

function TimeField({ control }) {
  const { t } = useTranslation();
  const { pickDateTime } = useDialogs();
  const { field, fieldState } = useController({ control, name: 'when' });
  const when = field.value;
  const pickedTimeLabel = when.time ? formatDayAndTime(t, when, new Date()) : t('entry.time.pick');

  async function pickTime() {
    const now = new Date();
    const entryTime = resolveEntryTime(when, now);
    const date = await pickDateTime({
      title: t('entry.time.title'),
      mode: 'datetime',
      value: convertToPickerDate(entryTime),
      maximumDate: getLatestPickerDate(entryTime, now),
    });
    if (date) field.onChange(convertFromPickerDate(date, entryTime));
  }

  function handleChoice(choice) {
    if (choice === PICKED_TIME) pickTime();
    else field.onChange({ minutesAgo: choice });
  }

  return (
    <Field error={fieldState.error?.message}>
      <ChipGroup
        label={t('entry.time.title')}
        value={when.time ? PICKED_TIME : when.minutesAgo}
        onChange={handleChoice}
        options={[
          { value: 0, label: t('entry.time.now') },
          { value: 15, label: t('entry.time.quarterHourAgo') },
          { value: 60, label: t('entry.time.hourAgo') },
          { value: PICKED_TIME, label: pickedTimeLabel },
        ]}
      />
    </Field>
  );
}

export function WhenCard({ control, suggestedMealTag, isTimeFixed }) {
  const { t } = useTranslation();
  const { field: mealTagField } = useController({ control, name: 'mealTag' });
  const isSuggested = !mealTagField.value && suggestedMealTag !== 'other';
  return (
    <Card title={t('entry.time.title')}>
      {isTimeFixed ? (
        <Notice icon="lock-closed" message={t('errors.sensor_time_fixed')} />
      ) : (
        <TimeField control={control} />
      )}
      <Field hint={isSuggested && t('entry.mealTagSuggested')}>
        <TileGroup
          label={t('entry.mealTag')}
          value={mealTagField.value || suggestedMealTag}
          onChange={mealTagField.onChange}
          options={Object.entries(MEAL_TAG_ICONS).map(([value, icon]) => ({
            value,
            icon,
            label: t(`common.mealTags.${value}`),
          }))}
        />
      </Field>
    </Card>
  );
}
