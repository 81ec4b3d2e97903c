import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { convertDayToDate, getLocalDay } from '../../domain/time';
import { formatDay } from '../../locales/formatters';
import { useDialogs } from '../dialogs/DialogProvider';
import { Icon } from '../Icon';
import { Column } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field } from './Field';
import { InputFrame } from './InputFrame';

/** A plain date (YYYY-MM-DD), chosen with the platform's picker and bound to a form field. */
export function DateField({ control, name, label, minimumDate, maximumDate, style }) {
  const { t } = useTranslation();
  const { pickDateTime } = useDialogs();
  const { field, fieldState } = useController({ control, name });
  const valueText = field.value ? formatDay(t, field.value, 'full') : t('common.chooseDate');

  async function handlePress() {
    const value = field.value ? convertDayToDate(field.value) : new Date();
    const date = await pickDateTime({
      title: label,
      mode: 'date',
      value,
      minimumDate,
      maximumDate,
    });
    if (date) field.onChange(getLocalDay(date));
  }

  return (
    <Field label={label} error={fieldState.error?.message} style={style}>
      <Touchable aria-label={`${label}, ${valueText}`} onPress={handlePress}>
        <InputFrame hasError={fieldState.invalid}>
          <Column fill>
            <Text color={field.value ? 'text' : 'textMuted'}>{valueText}</Text>
          </Column>
          <Icon name="calendar-outline" color="textMuted" />
        </InputFrame>
      </Touchable>
    </Field>
  );
}
