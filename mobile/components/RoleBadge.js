import { useTranslation } from 'react-i18next';

import { Pill } from './Pill';

/** A verified staff member's badge. The API sends a `staffKind` for no one else. */
export function RoleBadge({ staffKind }) {
  const { t } = useTranslation();
  if (!staffKind) return null;
  return <Pill icon="shield-checkmark" label={t(`common.staffKinds.${staffKind}`)} />;
}
