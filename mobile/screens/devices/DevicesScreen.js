import { useTranslation } from 'react-i18next';

import { DeviceCard } from './DeviceCard';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { ListSkeleton } from '../../components/Skeleton';
import { canEditLog } from '../../domain/profiles';
import { useDevices } from '../../store/devices/useDevices';
import { useProfile } from '../../store/profileHooks';

function DeviceList({ devices, isEditor }) {
  const { t } = useTranslation();
  if (devices.length === 0) {
    return (
      <EmptyState
        icon="bluetooth"
        title={t('devices.empty.title')}
        message={t('devices.empty.message')}
      />
    );
  }
  return devices.map((device) => (
    <DeviceCard key={device.id} device={device} isEditor={isEditor} />
  ));
}

export function DevicesScreen({ navigation, route }) {
  const { profileId } = route.params;
  const { t } = useTranslation();
  const profile = useProfile(profileId);
  const devicesQuery = useDevices(profileId);
  const isEditor = canEditLog(profile);

  const pairButton = (
    <Button
      icon="add"
      variant={devicesQuery.currentData?.length > 0 ? 'tinted' : 'filled'}
      label={t('devices.pair')}
      onPress={() => navigation.navigate('DeviceImport', { profileId })}
    />
  );

  return (
    <Screen
      header={
        <Header
          title={t('devices.title')}
          subtitle={t('devices.forProfile', { name: profile.name })}
        />
      }
      footer={isEditor && pairButton}
    >
      <ScrollBody onRefresh={devicesQuery.refetch}>
        <QueryState query={devicesQuery} skeleton={<ListSkeleton rowCount={2} />}>
          {(devices) => <DeviceList devices={devices} isEditor={isEditor} />}
        </QueryState>
        {isEditor && (
          <ListCard>
            <ListRow
              icon="download"
              tone="insulin"
              title={t('devices.fileImport.title')}
              subtitle={t('devices.fileImport.message')}
              onPress={() => navigation.navigate('FileImport', { profileId })}
            />
          </ListCard>
        )}
        <Notice message={t('devices.accuracy')} />
      </ScrollBody>
    </Screen>
  );
}
