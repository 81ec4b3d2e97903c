import { useTranslation } from 'react-i18next';

import { RadioList } from '../../components/RadioList';

const APPEARANCE_BY_KIND = {
  glucoseReport: { icon: 'stats-chart', tone: 'primary' },
  medicalRecord: { icon: 'medkit', tone: 'insulin' },
  entriesCsv: { icon: 'grid', tone: 'inRange' },
};

export function KindPicker({ value, onChange }) {
  const { t } = useTranslation();
  const options = Object.entries(APPEARANCE_BY_KIND).map(([kind, appearance]) => ({
    ...appearance,
    value: kind,
    title: t(`reports.kinds.${kind}.title`),
    subtitle: t(`reports.kinds.${kind}.hint`),
  }));
  return (
    <RadioList label={t('reports.kindLabel')} options={options} value={value} onChange={onChange} />
  );
}
