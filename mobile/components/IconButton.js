import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '../constants/theme';

export function IconButton({ icon, label, color = 'text', background, style, ...props }) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...props}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
