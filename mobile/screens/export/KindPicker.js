import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';

const APPEARANCE_BY_KIND = {
  glucoseReport: { icon: 'stats-chart', tone: 'primary' },
  medicalRecord: { icon: 'medkit', tone: 'insulin' },
  entriesCsv: { icon: 'grid', tone: 'inRange' },
};

export function KindPicker({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <Column role="radiogroup" aria-label={t('reports.kindLabel')}>
      <ListCard>
        {Object.entries(APPEARANCE_BY_KIND).map(([kind, appearance]) => (
          <ListRow
            key={kind}
            {...appearance}
            role="radio"
            aria-checked={kind === value}
            title={t(`reports.kinds.${kind}.title`)}
            subtitle={t(`reports.kinds.${kind}.hint`)}
            trailing={
              <Icon
                name={kind === value ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color="primary"
              />
            }
            onPress={() => onChange(kind)}
          />
        ))}
      </ListCard>
    </Column>
  );
}
