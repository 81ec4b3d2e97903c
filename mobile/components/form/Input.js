import { StyleSheet, TextInput } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTheme } from '../ThemeProvider';

/** A TextInput in the theme's type and colours, without a frame. */
export function Input({ variant = 'body', style, ...props }) {
  const { colors, isDark, typography } = useTheme();
  // On iOS, a line height pushes a single line of text off centre.
  const { lineHeight, ...font } = typography[variant];
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={variant === 'display' ? 1.2 : 2}
      style={[styles.input, font, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The frame shows the focus, so the input has no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: SPACING.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
