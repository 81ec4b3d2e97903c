import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_BUTTON_SIZE } from './FloatingButton';
import { OfflineBanner } from './OfflineBanner';
import { useTheme } from './ThemeProvider';
import { SPACING } from '../constants/theme';

const BottomPaddingContext = createContext(SPACING.lg);

/** Returns the `contentContainerStyle` of a Screen's scroll view or list. */
export function useScreenContentStyle() {
  return [styles.content, { paddingBottom: useContext(BottomPaddingContext) }];
}

/**
 * The frame of every screen: header, offline banner, body, and a footer that stays above the
 * keyboard. The body is usually a ScrollBody or a ListBody.
 */
export function Screen({ header, footer, floatingButton, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomOffset = SPACING.lg + (isAboveTabBar ? 0 : insets.bottom);
  const floatingButtonClearance = floatingButton ? FLOATING_BUTTON_SIZE + SPACING.lg : 0;
  const footerStyle = {
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    paddingBottom: Math.max(SPACING.md, bottomOffset - SPACING.lg),
  };
  return (
    // Android draws edge to edge and does not resize for the keyboard, so it needs padding too.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so the footer's padding for it goes behind it.
      keyboardVerticalOffset={footer ? SPACING.md - footerStyle.paddingBottom : 0}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      {header ?? <View style={{ height: insets.top }} />}
      <OfflineBanner />
      <View style={styles.fill}>
        <BottomPaddingContext value={footer ? SPACING.lg : bottomOffset + floatingButtonClearance}>
          {children}
        </BottomPaddingContext>
        {floatingButton ? (
          <View style={[styles.floatingButton, { bottom: bottomOffset }]}>{floatingButton}</View>
        ) : null}
      </View>
      {footer ? <View style={[styles.footer, footerStyle]}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  floatingButton: { position: 'absolute', right: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
});
