import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { useServices } from '../store/dependencies';

/** Says why a permission is needed and links to the settings. `children` offer an alternative. */
export function PermissionDeniedState({ children, ...props }) {
  const { t } = useTranslation();
  const { linking } = useServices();
  return (
    <EmptyState {...props}>
      {children}
      <Button
        variant="tinted"
        icon="settings"
        label={t('common.openSettings')}
        onPress={() => linking.openAppSettings()}
      />
    </EmptyState>
  );
}
