import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AddressRow } from './AddressRow';
import { useListAddressesQuery } from '../../../api/shopApi';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { ListCard } from '../../../components/ListCard';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';

function AddressChoice({ address, isSelected }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="xs">
      <Column fill>
        <AddressRow
          role="radio"
          aria-checked={isSelected}
          address={address}
          icon={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          tone={isSelected ? 'primary' : 'neutral'}
          trailing={false}
          onPress={() => navigation.popTo('Cart', { addressId: address.id })}
        />
      </Column>
      <IconButton
        icon="create-outline"
        color="textMuted"
        label={t('shop.addresses.editFor', { name: address.recipientName })}
        onPress={() => navigation.navigate('Address', { address, isForCart: true })}
      />
    </Row>
  );
}

function AddressList({ addresses, cartAddressId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (addresses.length === 0) {
    return (
      <EmptyState
        icon="location"
        title={t('shop.addresses.emptyTitle')}
        message={t('shop.addresses.emptyMessage')}
      />
    );
  }
  return (
    <ListCard>
      {addresses.map((address) =>
        cartAddressId ? (
          <AddressChoice
            key={address.id}
            address={address}
            isSelected={address.id === cartAddressId}
          />
        ) : (
          <AddressRow
            key={address.id}
            address={address}
            onPress={() => navigation.navigate('Address', { address })}
          />
        ),
      )}
    </ListCard>
  );
}

export function AddressesScreen({ navigation, route }) {
  const cartAddressId = route.params?.cartAddressId;
  const { t } = useTranslation();
  const query = useListAddressesQuery();
  return (
    <Screen
      header={<Header title={t('shop.addresses.title')} />}
      footer={
        <Button
          icon="add"
          label={t('shop.addresses.add')}
          onPress={() => navigation.navigate('Address', { isForCart: Boolean(cartAddressId) })}
        />
      }
    >
      <ScrollBody onRefresh={query.refetch}>
        <QueryState query={query}>
          {(addresses) => <AddressList addresses={addresses} cartAddressId={cartAddressId} />}
        </QueryState>
      </ScrollBody>
    </Screen>
  );
}
