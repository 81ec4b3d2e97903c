import { useTranslation } from 'react-i18next';

import { HeaderTabs } from '../../components/HeaderTabs';

const SECTIONS = ['articles', 'lectures'];

export function SectionTabs(props) {
  const { t } = useTranslation();
  const options = SECTIONS.map((value) => ({ value, label: t(`learn.sections.${value}`) }));
  return <HeaderTabs options={options} {...props} />;
}
