import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useTheme } from '../../components/ThemeProvider';
import { SERVICES } from '../../domain/bluetooth/uuids';
import { AppError } from '../../domain/errors';
import { getProfileTextOptions } from '../../locales/profileTextOptions';
import { useServices } from '../../store/dependencies';

const SCAN_TIMEOUT_MS = 30_000;

/** Scans while mounted, and returns the peripherals in order of discovery. */
function useScan(onError) {
  const { bluetooth } = useServices();
  const [peripherals, setPeripherals] = useState([]);

  useEffect(() => {
    const peripheralsById = new Map();
    const timeoutId = setTimeout(
      () => onError(new AppError('device_not_found', `No result in ${SCAN_TIMEOUT_MS} ms`)),
      SCAN_TIMEOUT_MS,
    );
    function onPeripheral(peripheral) {
      clearTimeout(timeoutId);
      // Advertisements repeat, and only some of them carry the name.
      if (peripheralsById.get(peripheral.id)?.name) return;
      peripheralsById.set(peripheral.id, peripheral);
      setPeripherals([...peripheralsById.values()]);
    }
    const stopScan = bluetooth.startScan([SERVICES.glucose, SERVICES.cgm], {
      onPeripheral,
      onError,
    });
    return () => {
      clearTimeout(timeoutId);
      stopScan();
    };
  }, [bluetooth, onError]);

  return peripherals;
}

export function ScanView({ profile, onSelect, onError }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const peripherals = useScan(onError);
  return (
    <>
      <EmptyState
        icon="bluetooth"
        title={t('devices.scan.title')}
        message={t('devices.scan.message')}
      />
      <ListCard>
        {peripherals.map(({ id, name }) => (
          <ListRow
            key={id}
            icon="bluetooth"
            title={name || t('devices.scan.unnamed')}
            onPress={() => onSelect(id)}
          />
        ))}
        <ListRow
          leading={<ActivityIndicator color={colors.primary} style={styles.spinner} />}
          title={t('devices.scan.searching')}
        />
      </ListCard>
      <Notice
        icon="person"
        tone="primary"
        message={t('devices.scan.destination', getProfileTextOptions(profile))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { width: 38 },
});
