import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { ScrollBody } from './ScrollBody';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { RADIUS, SPACING } from '../constants/theme';

/**
 * A sheet over the screen; render it while it should be open. Keep a text field's state in a child
 * component: the portal delivers new props one render late, which moves the caret. With
 * `isFullHeight` the sheet keeps one height, and `children` do their own scrolling.
 */
export function BottomSheet({
  title,
  subtitle,
  actions,
  footer,
  isFullHeight,
  onDismiss,
  children,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sheetStyle = {
    flexGrow: isFullHeight ? 1 : 0,
    backgroundColor: colors.surface,
    marginTop: insets.top + SPACING.xl,
    paddingBottom: Math.max(insets.bottom, SPACING.lg),
  };

  // KeyboardAvoidingView ignores a keyboard that was open before it mounted.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={styles.modal}
        contentContainerStyle={styles.modalContent}
      >
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={SPACING.lg - sheetStyle.paddingBottom}
          style={styles.container}
        >
          <Pressable
            accessible={false}
            focusable={false}
            onPress={onDismiss}
            style={styles.backdrop}
          />
          <View role="dialog" aria-label={title} style={[styles.sheet, sheetStyle]}>
            <Row gap="xs" style={styles.titleRow}>
              <Column fill>
                <Text variant="header" role="heading">
                  {title}
                </Text>
              </Column>
              {actions}
              <IconButton
                icon="close"
                color="textMuted"
                label={t('common.close')}
                onPress={onDismiss}
              />
            </Row>
            {subtitle ? (
              <Text variant="caption" color="textMuted" style={styles.subtitle}>
                {subtitle}
              </Text>
            ) : null}
            {isFullHeight ? children : <ScrollBody>{children}</ScrollBody>}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </View>
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { marginTop: 0, marginBottom: 0 },
  // Full height, because KeyboardAvoidingView measures itself against the top of its parent.
  // Not `flex: 1`: on iOS, Paper's inner layer then has no height and the sheet is invisible.
  modalContent: { height: '100%' },
  container: { flex: 1, justifyContent: 'flex-end' },
  backdrop: { position: 'absolute', inset: 0 },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  titleRow: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm, paddingTop: SPACING.md },
  subtitle: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
