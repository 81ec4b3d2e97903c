import { useTranslation } from 'react-i18next';

import { useDraft } from './useDraft';
import { Field } from '../../../components/form/Field';
import { MessageInput } from '../../../components/form/MessageInput';
import { useToast } from '../../../components/toast';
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
      <MessageInput
        label={t('consultations.chat.message')}
        sendLabel={t('consultations.chat.send')}
        value={text}
        onChangeText={handleChangeText}
        hasError={isTooLong}
        canSend={trimmedText !== '' && !isTooLong}
        onSend={handleSend}
      />
    </Field>
  );
}
