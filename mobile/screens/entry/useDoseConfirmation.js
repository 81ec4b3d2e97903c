import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '../../components/dialogs/DialogProvider';
import { formatInsulinQuantity } from '../../locales/entryFormatters';
import { getProfileTextOptions } from '../../locales/profileTextOptions';

/**
 * Returns `confirmDose(insulinUnits?)`, which resolves to whether saving may continue. It asks about
 * an amount above the profile's threshold, and not again once that amount is confirmed.
 */
export function useDoseConfirmation(profile) {
  const threshold = profile.insulinConfirmationUnits;
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();
  const confirmedUnitsRef = useRef(null);

  return async function confirmDose(insulinUnits = 0) {
    if (insulinUnits <= threshold || insulinUnits === confirmedUnitsRef.current) return true;
    const quantity = formatInsulinQuantity(t, insulinUnits);
    const isConfirmed = await confirmAction({
      title: t('entry.largeDose.title', quantity),
      message: t('entry.largeDose.message', { ...getProfileTextOptions(profile), threshold }),
      confirmLabel: t('entry.largeDose.confirm', quantity),
      cancelLabel: t('entry.largeDose.cancel'),
      tone: 'insulin',
    });
    if (isConfirmed) confirmedUnitsRef.current = insulinUnits;
    return isConfirmed;
  };
}
