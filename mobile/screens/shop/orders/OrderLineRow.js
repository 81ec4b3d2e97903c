import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { formatYuan } from '../../../domain/shop/money';
import { ProductPicture } from '../ProductPicture';

export function OrderLineRow({ line }) {
  return (
    <Row gap="md">
      <ProductPicture product={{ ...line, id: line.productId }} size={48} />
      <Column fill>
        <Text variant="bodyStrong">{line.name}</Text>
        <Text variant="caption" color="textMuted">
          {`${formatYuan(line.unitPrice)} × ${line.qty}`}
        </Text>
      </Column>
    </Row>
  );
}
