import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useDialer } from '../../components/useDialer';
import { formatPhoneNumber } from '../../locales/phoneFormatters';

/** `customer` is null once its account is deleted. */
export function getCustomerName(t, customer) {
  if (!customer) return t('shop.customer.deleted');
  return customer.displayName || formatPhoneNumber(customer.phone);
}

export function CustomerRow({ customer, children }) {
  const { t } = useTranslation();
  const dialNumber = useDialer();
  const name = getCustomerName(t, customer);
  return (
    <ListRow
      leading={<Avatar name={customer?.displayName ?? ''} size={38} />}
      title={name}
      subtitle={customer?.displayName && formatPhoneNumber(customer.phone)}
      trailing={
        customer && (
          <IconButton
            icon="call"
            color="primary"
            background="primaryTint"
            label={t('shop.customer.call', { name })}
            onPress={() => dialNumber(customer.phone)}
          />
        )
      }
    >
      {children}
    </ListRow>
  );
}
