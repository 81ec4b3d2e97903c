import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DeviceSheet } from './DeviceSheet';
import { ProductArtwork } from '../../components/artwork/ProductArtwork';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useTheme } from '../../components/ThemeProvider';
import { useNow } from '../../components/useNow';
import { RADIUS } from '../../constants/theme';
import { formatAge, joinDetails } from '../../locales/formatters';

const TONES_BY_KIND = { meter: 'primary', cgm: 'exercise' };

export function DeviceCard({ device, isEditor }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const now = useNow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { kind, name, serial, lastSyncAt, profileId } = device;
  const tone = TONES_BY_KIND[kind];

  return (
    <Card>
      <Row gap="md">
        <View style={[styles.artwork, { backgroundColor: colors[`${tone}Tint`] }]}>
          <ProductArtwork isCompact category={kind} tone={tone} />
        </View>
        <Column fill>
          <Text variant="section" role="heading">
            {name}
          </Text>
          <Text variant="caption" color="textMuted">
            {joinDetails([t(`devices.kinds.${kind}`), serial])}
          </Text>
          <Text variant="label" color={lastSyncAt ? 'primary' : 'textMuted'}>
            {lastSyncAt
              ? t('devices.lastSync', { age: formatAge(t, lastSyncAt, now) })
              : t('devices.neverSynced')}
          </Text>
        </Column>
      </Row>
      {isEditor && (
        <Row>
          <Button
            isCompact
            icon="bluetooth"
            label={t('devices.import')}
            style={styles.importButton}
            onPress={() => navigation.navigate('DeviceImport', { profileId, device })}
          />
          <IconButton
            icon="ellipsis-horizontal"
            background="neutralTint"
            label={t('devices.manage', { name })}
            onPress={() => setIsSheetOpen(true)}
          />
        </Row>
      )}
      {isSheetOpen && <DeviceSheet device={device} onDismiss={() => setIsSheetOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  artwork: { width: 72, height: 72, borderRadius: RADIUS.control },
  importButton: { flex: 1 },
});
