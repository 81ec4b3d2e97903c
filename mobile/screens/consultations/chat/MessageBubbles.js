import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { useDialogs } from '../../../components/dialogs/DialogProvider';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../components/ThemeProvider';
import { RADIUS, SPACING } from '../../../constants/theme';
import { getErrorMessage } from '../../../locales/errorMessages';
import { formatInstant, joinDetails } from '../../../locales/formatters';

const TAIL_RADIUS = 6;

const BUBBLE_COLORS = {
  incoming: { background: 'surface', border: 'border', text: 'text' },
  sent: { background: 'primary', border: 'primary', text: 'onTone' },
  sending: { background: 'primaryTint', border: 'primaryTint', text: 'text' },
  failed: { background: 'dangerTint', border: 'danger', text: 'text' },
};

/** `variant` is a key of BUBBLE_COLORS. `children` go below the bubble. */
function Bubble({ variant, senderName, text, children }) {
  const { colors } = useTheme();
  const { background, border, text: textColor } = BUBBLE_COLORS[variant];
  const isIncoming = variant === 'incoming';
  return (
    <Column gap="xs" align={isIncoming ? 'flex-start' : 'flex-end'}>
      <View
        style={[
          styles.bubble,
          isIncoming ? styles.incoming : styles.outgoing,
          { backgroundColor: colors[background], borderColor: colors[border] },
        ]}
      >
        {senderName ? (
          <Text variant="label" color="primary">
            {senderName}
          </Text>
        ) : null}
        <Text selectable color={textColor}>
          {text}
        </Text>
      </View>
      {children}
    </Column>
  );
}

function BubbleCaption({ children }) {
  return (
    <Text variant="small" color="textMuted" style={styles.caption}>
      {children}
    </Text>
  );
}

export const StoredMessage = memo(function StoredMessage({ message, isOwn, senderName }) {
  const { t } = useTranslation();
  const time = formatInstant(t, message.createdAt, 'time');
  return (
    <Bubble variant={isOwn ? 'sent' : 'incoming'} senderName={senderName} text={message.text}>
      <BubbleCaption>{joinDetails([time, isOwn && t('consultations.chat.sent')])}</BubbleCaption>
    </Bubble>
  );
});

/** Without `onRetry`, the text can only be copied or deleted. */
export function UnsentMessage({ message: { error, isSending, text }, onRetry, onDelete }) {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();

  async function handleDelete() {
    const isConfirmed = await confirmAction({
      title: t('consultations.chat.deleteTitle'),
      message: t('common.discard.message'),
      confirmLabel: t('common.delete'),
      tone: 'danger',
    });
    if (isConfirmed) onDelete();
  }

  if (isSending) {
    return (
      <Bubble variant="sending" text={text}>
        <BubbleCaption>{t('consultations.chat.sending')}</BubbleCaption>
      </Bubble>
    );
  }
  return (
    <Bubble variant="failed" text={text}>
      <Row wrap gap="xs" justify="flex-end">
        <Text role="alert" variant="label" color="danger">
          {t('consultations.chat.failed')}
        </Text>
        <Button
          isCompact
          variant="plain"
          tone="neutral"
          label={t('common.delete')}
          onPress={handleDelete}
        />
        {onRetry ? (
          <Button
            isCompact
            variant="tinted"
            icon="refresh"
            label={t('common.retry')}
            onPress={onRetry}
          />
        ) : null}
      </Row>
      {error ? <BubbleCaption>{getErrorMessage(t, error)}</BubbleCaption> : null}
    </Bubble>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  incoming: { borderBottomLeftRadius: TAIL_RADIUS },
  outgoing: { borderBottomRightRadius: TAIL_RADIUS },
  caption: { paddingHorizontal: SPACING.xs },
});
