import { useController } from 'react-hook-form';

import { ChipGroup } from '../ChipGroup';
import { Field } from './Field';

/** A ChipGroup bound to a form field. `onChange(value, previousValue)` is an optional observer. */
export function ChoiceField({ control, name, label, hint, options, onChange }) {
  const { field, fieldState } = useController({ control, name });

  function handleChange(value) {
    const previousValue = field.value;
    field.onChange(value);
    onChange?.(value, previousValue);
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <ChipGroup label={label} options={options} value={field.value} onChange={handleChange} />
    </Field>
  );
}
