import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';

/** Lists `statements` of `{ name, icon, tone }`, whose texts are at `account.statements.<name>`. */
export function StatementList({ title, statements }) {
  const { t } = useTranslation();
  return (
    <ListSection title={title}>
      {statements.map(({ name, icon, tone }) => (
        <ListRow
          key={name}
          icon={icon}
          tone={tone}
          title={t(`account.statements.${name}.title`)}
          subtitle={t(`account.statements.${name}.message`)}
        />
      ))}
    </ListSection>
  );
}
