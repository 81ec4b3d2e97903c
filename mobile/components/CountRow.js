import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Quantity } from '../../components/Quantity';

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
