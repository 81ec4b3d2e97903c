import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { RADIUS, SPACING } from '../../constants/theme';
import { Button } from '../Button';
import { Column } from '../Layout';
import { Text } from '../Text';

const MAX_HEIGHT_RATIO = 0.8;

export function ConfirmDialog({ title, message, confirmLabel, cancelLabel, tone, onResolve }) {
  const { t } = useTranslation();
  // On iOS a percentage would refer to Paper's outer layer, which is as high as the content.
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  return (
    <Portal>
      <Dialog visible onDismiss={() => onResolve(false)} style={[styles.dialog, { maxHeight }]}>
        <ScrollView role="alertdialog" aria-label={title} contentContainerStyle={styles.content}>
          <Column gap="sm">
            <Text variant="header" role="heading">
              {title}
            </Text>
            <Text color="textMuted">{message}</Text>
          </Column>
          <Column gap="xs">
            <Button tone={tone} label={confirmLabel} onPress={() => onResolve(true)} />
            <Button
              variant="plain"
              tone="neutral"
              label={cancelLabel ?? t('common.cancel')}
              onPress={() => onResolve(false)}
            />
          </Column>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: RADIUS.sheet },
  content: { gap: SPACING.xl, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.md },
});
