import { useTranslation } from 'react-i18next';

import { formatTimeInRange } from '../../locales/formatters';
import { Row } from '../Layout';
import { Quantity } from '../Quantity';

/** A card's first row: time in range, with a Pill as `children` at the other end. */
export function TimeInRangeHeadline({ inRangePercent, children }) {
  const { t } = useTranslation();
  return (
    <Row justify="space-between" wrap>
      <Quantity variant="title" value={formatTimeInRange(inRangePercent)} unit={t('log.inRange')} />
      {children}
    </Row>
  );
}
