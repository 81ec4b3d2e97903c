import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/theme';

/** `variant` is filled, tinted or plain. A loading button ignores presses. */
export function Button({
  label,
  icon,
  variant = 'filled',
  tone = 'primary',
  isCompact,
  isLoading,
  disabled,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const backgroundColor = { filled: colors[tone], tinted: colors[`${tone}Tint`] }[variant];
  const color = variant === 'filled' ? 'onTone' : tone;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }, style]}
      {...props}
    >
      {isLoading ? <ActivityIndicator color={colors[color]} /> : null}
      {icon && !isLoading ? <Icon name={icon} color={color} size={isCompact ? 17 : 20} /> : null}
      <Text
        variant={isCompact ? 'label' : 'section'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md, gap: 6 },
  label: { flexShrink: 1 },
});
