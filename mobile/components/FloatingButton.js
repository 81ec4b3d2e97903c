import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';
import { FLOATING_SHADOW, RADIUS } from '../constants/theme';

export const FLOATING_BUTTON_SIZE = 58;

/** Pass it to Screen's `floatingButton`, which keeps the content clear of it. */
export function FloatingButton({ icon = 'add', label, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.primary }]}
    >
      <Icon name={icon} size={28} color="onTone" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: FLOATING_BUTTON_SIZE,
    height: FLOATING_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    boxShadow: FLOATING_SHADOW,
  },
});
