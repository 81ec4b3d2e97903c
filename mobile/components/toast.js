import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { useKeyboardHeight } from './useKeyboardHeight';
import { BUTTON_HEIGHT, FLOATING_SHADOW, RADIUS, SPACING } from '../constants/theme';
import { getErrorMessage } from '../locales/errorMessages';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 7000;
// Clears the tab bar and a floating button.
const BOTTOM_CLEARANCE = 148;
// Clears the footer above an open keyboard.
const KEYBOARD_CLEARANCE = 90;

function ToastCard({ isVisible, type, text1, props: { action }, hide }) {
  const { colors } = useTheme();
  const isError = type === 'error';

  function handleActionPress() {
    hide();
    action.onPress();
  }

  if (!isVisible) return null;
  return (
    <Row
      role="status"
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.inputBorder }]}
    >
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        color={isError ? 'danger' : 'success'}
        size={22}
      />
      <Text variant="bodyStrong" style={styles.message}>
        {text1}
      </Text>
      {action ? (
        <Button isCompact variant="tinted" label={action.label} onPress={handleActionPress} />
      ) : null}
    </Row>
  );
}

const renderToast = (props) => <ToastCard {...props} />;
const TOAST_CONFIG = { success: renderToast, error: renderToast };

export function ToastHost() {
  // The library avoids the keyboard on iOS only.
  const clearance = Math.max(BOTTOM_CLEARANCE, useKeyboardHeight() + KEYBOARD_CLEARANCE);
  const bottomOffset = useSafeAreaInsets().bottom + clearance;
  return <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={bottomOffset} />;
}

function showToast(type, message, action) {
  const visibilityTime = action || type === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({ type, text1: message, visibilityTime, props: { action } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** `showSuccess(message, { label, onPress }?)`, `showError(error)` and `hideToast()`. */
export function useToast() {
  const { t } = useTranslation();
  return useMemo(
    () => ({
      showSuccess: (message, action) => showToast('success', message, action),
      showError: (error) => showToast('error', getErrorMessage(t, error)),
      hideToast: () => Toast.hide(),
    }),
    [t],
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: BUTTON_HEIGHT,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flexShrink: 1 },
});
