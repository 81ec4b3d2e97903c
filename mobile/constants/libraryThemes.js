import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

export function createPaperTheme({ colors, isDark }) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const elevationLevels = Object.keys(baseTheme.colors.elevation);
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onTone,
      primaryContainer: colors.primaryTint,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      secondaryContainer: colors.primaryTint,
      onSecondaryContainer: colors.primary,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.neutralTint,
      onSurfaceVariant: colors.textMuted,
      outline: colors.inputBorder,
      outlineVariant: colors.border,
      error: colors.danger,
      backdrop: colors.backdrop,
      elevation: Object.fromEntries(elevationLevels.map((level) => [level, colors.surface])),
    },
  };
}

export function createNavigationTheme({ colors, isDark }) {
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}
