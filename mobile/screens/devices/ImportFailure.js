import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PermissionDeniedState } from '../../components/PermissionDeniedState';
import { getErrorMessage } from '../../locales/errorMessages';

const DEFAULT_FAILURE = { icon: 'alert-circle', actions: ['retry'] };
const FAILURES_BY_CODE = {
  bluetooth_permission_denied: { icon: 'bluetooth', actions: ['retry'], needsPermission: true },
  bluetooth_location_denied: { icon: 'location', actions: ['retry'], needsPermission: true },
  bluetooth_off: { icon: 'bluetooth', actions: ['retry'] },
  bluetooth_location_off: { icon: 'location', actions: ['retry'] },
  bluetooth_unsupported: { icon: 'bluetooth', actions: ['back'] },
  device_not_found: { icon: 'search', actions: ['scan'] },
  device_unreachable: { icon: 'bluetooth', actions: ['retry', 'scan'] },
  device_bonding_failed: { icon: 'key', actions: ['retry'] },
  device_unsupported: { icon: 'close-circle', actions: ['scan'] },
  device_mismatch: { icon: 'swap-horizontal', actions: ['scan'] },
  device_not_paired: { icon: 'unlink', actions: ['back'] },
  device_limit_reached: { icon: 'albums', actions: ['back'] },
  device_reassignment_denied: { icon: 'lock-closed', actions: ['back'] },
  network_error: { icon: 'cloud-offline', actions: ['retry'] },
};

export function ImportFailure({ error, onRetry, onScan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, actions, needsPermission } = FAILURES_BY_CODE[error.code] ?? DEFAULT_FAILURE;
  const State = needsPermission ? PermissionDeniedState : EmptyState;
  const buttonPropsByAction = {
    retry: { icon: 'refresh', label: t('common.retry'), onPress: onRetry },
    scan: { icon: 'search', label: t('devices.scan.again'), onPress: onScan },
    back: { label: t('devices.backToDevices'), onPress: () => navigation.goBack() },
  };
  return (
    <State
      icon={icon}
      tone="warning"
      title={t([`devices.failures.${error.code}`, 'devices.failures.unknown'])}
      message={getErrorMessage(t, error)}
    >
      {actions.map((action, index) => (
        <Button
          key={action}
          variant={index === 0 ? 'filled' : 'tinted'}
          {...buttonPropsByAction[action]}
        />
      ))}
    </State>
  );
}
