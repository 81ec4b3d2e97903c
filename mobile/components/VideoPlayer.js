import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { RADIUS, SPACING } from '../constants/theme';
import { useServices } from '../store/dependencies';

/** Takes a player's position while there is nothing to play. */
export function VideoPlaceholder({ icon, title, message, children, ...props }) {
  const { colors } = useTheme();
  return (
    <Column gap="sm" style={[styles.placeholder, { backgroundColor: colors.header }]} {...props}>
      <Icon name={icon} size={30} color="onHeaderMuted" />
      <Text variant="header" color="onHeader" align="center" style={styles.title}>
        {title}
      </Text>
      <Text variant="caption" color="onHeaderMuted" align="center">
        {message}
      </Text>
      {children}
    </Column>
  );
}

function Playback({ url, shouldAutoplay }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { video } = useServices();
  const isFocused = useIsFocused();
  const [status, setStatus] = useState('loading');

  if (status === 'failed') {
    return (
      <VideoPlaceholder
        role="alert"
        icon="videocam-off"
        title={t('learn.video.failedTitle')}
        message={t('learn.video.failedMessage')}
      >
        <Button
          isCompact
          variant="tinted"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => setStatus('loading')}
        />
      </VideoPlaceholder>
    );
  }
  return (
    <View style={[styles.frame, { backgroundColor: colors.header }]}>
      <video.Player
        url={url}
        shouldAutoplay={shouldAutoplay}
        isVisible={isFocused}
        onReady={() => setStatus('ready')}
        onError={() => setStatus('failed')}
        style={styles.player}
      />
      {status === 'loading' && (
        <ActivityIndicator
          size="large"
          color={colors.onHeader}
          accessibilityLabel={t('learn.video.loading')}
          style={styles.spinner}
        />
      )}
    </View>
  );
}

/** A 16:9 player for `url`, with its loading state and a failure state that offers a retry. */
export function VideoPlayer({ url, shouldAutoplay }) {
  return <Playback key={url} url={url} shouldAutoplay={shouldAutoplay} />;
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 16 / 9, borderRadius: RADIUS.card, overflow: 'hidden' },
  player: { flex: 1 },
  spinner: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  placeholder: {
    minHeight: 200,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  title: { fontVariant: ['tabular-nums'] },
});
