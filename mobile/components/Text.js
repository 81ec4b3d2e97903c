import { Text as NativeText } from 'react-native';

import { useTheme } from './ThemeProvider';

const MAX_FONT_SCALES = { display: 1.3, title: 1.6, header: 1.6 };
const DEFAULT_MAX_FONT_SCALE = 2;

/** `variant` is a key of the theme's typography, and `color` a key of its colours. */
export function Text({ variant = 'body', color = 'text', align, style, ...props }) {
  const { colors, typography } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
