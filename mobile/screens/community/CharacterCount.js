import { string } from 'yup';

import { Text } from '../../components/Text';
import { countCharacters } from '../../domain/community';

/** A yup schema for the text that a CharacterCount counts. Pasted text is never cut short. */
export function createCountedTextSchema(t, maxLength) {
  return string()
    .trim()
    .test(
      'maxLength',
      t('common.validation.maxLength', { max: maxLength }),
      (text) => countCharacters(text) <= maxLength,
    );
}

export function CharacterCount({ text, maxLength }) {
  const characterCount = countCharacters(text);
  return (
    <Text
      variant="caption"
      align="right"
      color={characterCount > maxLength ? 'danger' : 'textMuted'}
    >
      {`${characterCount} / ${maxLength}`}
    </Text>
  );
}
