import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../../components/BottomSheet';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';

const GUIDELINES = [
  { name: 'kindness', icon: 'heart', tone: 'ketones' },
  { name: 'advice', icon: 'medkit', tone: 'primary' },
  { name: 'privacy', icon: 'lock-closed', tone: 'insulin' },
  { name: 'selling', icon: 'pricetag', tone: 'carbs' },
];

export function GuidelinesSheet({ onDismiss }) {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('community.guidelines.title')} onDismiss={onDismiss}>
      <ListCard>
        {GUIDELINES.map(({ name, ...appearance }) => (
          <ListRow
            key={name}
            title={t(`community.guidelines.${name}.title`)}
            subtitle={t(`community.guidelines.${name}.message`)}
            {...appearance}
          />
        ))}
      </ListCard>
    </BottomSheet>
  );
}
