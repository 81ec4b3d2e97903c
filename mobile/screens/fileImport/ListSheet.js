import { Fragment } from 'react';

import { SheetList } from './SheetList';
import { BottomSheet } from '../../components/BottomSheet';
import { ListCard } from '../../components/ListCard';

const MAX_STATIC_ROW_COUNT = 20;

/** A sheet of `renderRow(item)`, as high as its rows. A long list is virtualised at full height. */
export function ListSheet({ items, renderRow, ...sheetProps }) {
  const isLong = items.length > MAX_STATIC_ROW_COUNT;
  return (
    <BottomSheet isFullHeight={isLong} {...sheetProps}>
      {isLong ? (
        <SheetList items={items} renderRow={renderRow} />
      ) : (
        <ListCard>
          {items.map((item, index) => (
            <Fragment key={index}>{renderRow(item)}</Fragment>
          ))}
        </ListCard>
      )}
    </BottomSheet>
  );
}
