import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { useDialogs } from '../../components/dialogs/DialogProvider';
import { Field } from '../../components/form/Field';
import { TileGroup } from '../../components/TileGroup';
import { MEAL_TAG_ICONS } from '../../constants/entryAppearance';
import { createEntryTime, getEntryDay } from '../../domain/time';
import { formatDay, formatEntryTime } from '../../locales/formatters';

const PICKED_TIME = 'picked';

export function WhenCard({ control }) {
  const { t } = useTranslation();
  const { pickDateTime } = useDialogs();
  const { field: whenField, fieldState } = useController({ control, name: 'when' });
  const { field: mealTagField } = useController({ control, name: 'mealTag' });
  const when = whenField.value;
  const pickedTimeLabel = when.time
    ? `${formatDay(t, getEntryDay(when), 'short')} ${formatEntryTime(when)}`
    : t('entry.time.pick');

  async function pickTime() {
    const date = await pickDateTime({
      title: t('entry.time.title'),
      mode: 'datetime',
      value: when.time ? new Date(when.time) : new Date(),
      maximumDate: new Date(),
    });
    if (date) whenField.onChange(createEntryTime(date));
  }

  function handleTimeChoice(choice) {
    if (choice === PICKED_TIME) pickTime();
    else whenField.onChange({ minutesAgo: choice });
  }

  return (
    <Card title={t('entry.time.title')}>
      <Field error={fieldState.error?.message}>
        <ChipGroup
          label={t('entry.time.title')}
          value={when.time ? PICKED_TIME : when.minutesAgo}
          onChange={handleTimeChoice}
          options={[
            { value: 0, label: t('entry.time.now') },
            { value: 15, label: t('entry.time.quarterHourAgo') },
            { value: 60, label: t('entry.time.hourAgo') },
            { value: PICKED_TIME, label: pickedTimeLabel },
          ]}
        />
      </Field>
      <TileGroup
        label={t('entry.mealTag')}
        value={mealTagField.value}
        onChange={mealTagField.onChange}
        options={Object.entries(MEAL_TAG_ICONS).map(([value, icon]) => ({
          value,
          icon,
          label: t(`common.mealTags.${value}`),
        }))}
      />
    </Card>
  );
}
