import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDraft } from './useDraft';
import { Field } from '../../../components/form/Field';
import { Input } from '../../../components/form/Input';
import { InputFrame } from '../../../components/form/InputFrame';
import { IconButton } from '../../../components/IconButton';
import { useToast } from '../../../components/toast';
import { RADIUS, SPACING } from '../../../constants/theme';
import { MAX_MESSAGE_LENGTH } from '../../../domain/consultations';

export function Composer({ consultationId, onSend, onTyping }) {
  const { t } = useTranslation();
  const { showError } = useToast();
  const [text, changeText] = useDraft(consultationId);
  const trimmedText = text.trim();
  const isTooLong = trimmedText.length > MAX_MESSAGE_LENGTH;

  function handleChangeText(newText) {
    changeText(newText);
    onTyping();
  }

  async function handleSend() {
    changeText('');
    try {
      await onSend(trimmedText);
    } catch (error) {
      changeText(text);
      showError(error);
    }
  }

  return (
    <Field error={isTooLong && t('common.validation.maxLength', { max: MAX_MESSAGE_LENGTH })}>
      <InputFrame hasError={isTooLong} style={styles.frame}>
        <Input
          multiline
          aria-label={t('consultations.chat.message')}
          placeholder={t('consultations.chat.message')}
          value={text}
          onChangeText={handleChangeText}
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          color="onTone"
          background="primary"
          label={t('consultations.chat.send')}
          disabled={!trimmedText || isTooLong}
          onPress={handleSend}
          style={styles.sendButton}
        />
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { paddingRight: SPACING.xs, borderRadius: RADIUS.sheet },
  input: { alignSelf: 'center', maxHeight: 120, paddingVertical: SPACING.sm },
  sendButton: { alignSelf: 'flex-end', marginVertical: SPACING.xs },
});
