import { useTranslation } from 'react-i18next';

import { BAND_ICONS } from '../../constants/entryAppearance';
import { classifyForDisplay } from '../../domain/glucose/classification';
import { Pill } from '../Pill';

export function RangePill({ glucoseMmol, profile }) {
  const { t } = useTranslation();
  const band = classifyForDisplay(glucoseMmol, profile);
  return <Pill tone={band} icon={BAND_ICONS[band]} label={t(`common.bands.${band}`)} />;
}
