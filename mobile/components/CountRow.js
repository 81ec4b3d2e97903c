import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { Row } from './Layout';
import { ListRow } from './ListRow';
import { Quantity } from './Quantity';

export function CountRow({ count, ...rowProps }) {
  const { i18n } = useTranslation();
  const trailing = (
    <Row gap="xs">
      <Quantity variant="section" value={count.toLocaleString(i18n.language)} />
      {rowProps.onPress && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </Row>
  );
  return <ListRow trailing={trailing} {...rowProps} />;
}
