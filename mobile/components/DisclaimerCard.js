import { useTranslation } from 'react-i18next';

import { ListCard } from './ListCard';
import { ListRow } from './ListRow';

const STATEMENTS = [
  { name: 'reference', icon: 'information-circle', tone: 'primary' },
  { name: 'alarm', icon: 'notifications-off', tone: 'danger' },
  { name: 'devices', icon: 'bluetooth', tone: 'exercise' },
  { name: 'privacy', icon: 'lock-closed', tone: 'insulin' },
];

export function DisclaimerCard() {
  const { t } = useTranslation();
  return (
    <ListCard>
      {STATEMENTS.map(({ name, icon, tone }) => (
        <ListRow
          key={name}
          icon={icon}
          tone={tone}
          title={t(`auth.disclaimer.${name}.title`)}
          subtitle={t(`auth.disclaimer.${name}.message`)}
        />
      ))}
    </ListCard>
  );
}
