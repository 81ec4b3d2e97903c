import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { formatAddress } from '../../../domain/shop/addresses';
import { formatPhoneNumber } from '../../../locales/phoneFormatters';

export function AddressRow({ address, ...rowProps }) {
  return (
    <ListRow
      icon="location"
      title={address.recipientName}
      subtitle={formatPhoneNumber(address.phone)}
      {...rowProps}
    >
      <Text variant="caption" color="textMuted" selectable={!rowProps.onPress}>
        {formatAddress(address)}
      </Text>
    </ListRow>
  );
}
