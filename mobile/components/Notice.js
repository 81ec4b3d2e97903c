import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { RADIUS, SPACING } from '../constants/theme';
import { getErrorMessage } from '../locales/errorMessages';

export function Notice({ message, icon = 'information-circle', tone = 'neutral', ...props }) {
  const { colors } = useTheme();
  return (
    <Row accessible style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]} {...props}>
      <Icon name={icon} color={tone} />
      <Text variant="caption" color={tone} style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

/** Shows why an action failed, or nothing if `error` is unset. */
export function ErrorNotice({ error }) {
  const { t } = useTranslation();
  const message = error ? getErrorMessage(t, error) : null;
  // VoiceOver and TalkBack do not announce a view for its alert role.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;
  return <Notice role="alert" tone="danger" icon="alert-circle" message={message} />;
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, borderRadius: RADIUS.control },
  message: { flex: 1 },
});
