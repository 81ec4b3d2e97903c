import { StyleSheet } from 'react-native';

import { Input } from './Input';
import { InputFrame } from './InputFrame';
import { RADIUS, SPACING } from '../../constants/theme';
import { IconButton } from '../IconButton';

/** A growing text input with a send button, for a Screen footer. */
export function MessageInput({ label, sendLabel, hasError, canSend, onSend, ...inputProps }) {
  return (
    <InputFrame hasError={hasError} style={styles.frame}>
      <Input
        multiline
        aria-label={label}
        placeholder={label}
        style={styles.input}
        {...inputProps}
      />
      <IconButton
        icon="arrow-up"
        color="onTone"
        background="primary"
        label={sendLabel}
        disabled={!canSend}
        onPress={onSend}
        style={styles.sendButton}
      />
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  frame: { paddingRight: SPACING.xs, borderRadius: RADIUS.sheet },
  input: { alignSelf: 'center', maxHeight: 120, paddingVertical: SPACING.sm },
  sendButton: { alignSelf: 'flex-end', marginVertical: SPACING.xs },
});
