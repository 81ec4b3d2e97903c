import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import { Input } from './form/Input';
import { InputFrame } from './form/InputFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export function SearchField({ label, value, onChangeText, ...inputProps }) {
  const { t } = useTranslation();
  return (
    <InputFrame borderColor="border" style={styles.frame}>
      <Icon name="search" color="textMuted" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={100}
        {...inputProps}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          color="textMuted"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      ) : null}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 48, paddingRight: SPACING.xs },
});
