import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Text } from '../Text';
import { Field } from './Field';
import { Input } from './Input';
import { InputFrame } from './InputFrame';

/** A labelled text input bound to field `name` of a react-hook-form `control`. */
export function TextField({ control, name, label, hint, unit, style, ...inputProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur();
  }

  return (
    <Field label={label} hint={hint} error={error?.message} style={style}>
      <InputFrame hasError={Boolean(error)} borderColor={isFocused ? 'primary' : undefined}>
        <Input
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={inputProps.multiline && styles.multiline}
          {...inputProps}
        />
        {unit ? (
          <Text variant="label" color="textMuted">
            {unit}
          </Text>
        ) : null}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
