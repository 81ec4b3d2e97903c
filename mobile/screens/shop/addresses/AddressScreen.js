import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { object } from 'yup';

import { LocationSuggestion } from './LocationSuggestion';
import { useDeleteAddressMutation, useSaveAddressMutation } from '../../../api/shopApi';
import { Card } from '../../../components/Card';
import { ConfirmedActionButton } from '../../../components/ConfirmedActionButton';
import { SubmitFooter } from '../../../components/form/SubmitFooter';
import { TextField } from '../../../components/form/TextField';
import { createRequiredTextSchema } from '../../../components/form/textSchema';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { useSubmit } from '../../../components/form/useSubmit';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { useToast } from '../../../components/toast';
import { ADDRESS_MAX_LENGTHS } from '../../../domain/shop/limits';
import { getErrorMessage } from '../../../locales/errorMessages';
import { useServices } from '../../../store/dependencies';
import { selectPreferences } from '../../../store/preferencesSlice';
import { selectUser } from '../../../store/sessionSlice';

function createAddressSchema(t) {
  return object({
    recipientName: createRequiredTextSchema(t, ADDRESS_MAX_LENGTHS.recipientName),
    phone: createRequiredTextSchema(t, ADDRESS_MAX_LENGTHS.phone),
    region: createRequiredTextSchema(t, ADDRESS_MAX_LENGTHS.region),
    street: createRequiredTextSchema(t, ADDRESS_MAX_LENGTHS.street),
  });
}

function AddressFields({ control }) {
  const { t } = useTranslation();
  const getFieldProps = (name) => ({ control, name, label: t(`shop.addresses.fields.${name}`) });
  return (
    <Card>
      <TextField {...getFieldProps('recipientName')} autoComplete="name" autoCapitalize="words" />
      <TextField {...getFieldProps('phone')} autoComplete="tel" inputMode="tel" />
      <TextField {...getFieldProps('region')} autoCapitalize="words" />
      <TextField {...getFieldProps('street')} autoComplete="street-address" multiline />
    </Card>
  );
}

export function AddressScreen({ navigation, route }) {
  const { address, isForCart } = route.params;
  const { t } = useTranslation();
  const { createUuid } = useServices();
  const { showSuccess } = useToast();
  const phone = useSelector(selectUser)?.phone;
  const { isLocationEnabled } = useSelector(selectPreferences);
  const [saveAddress] = useSaveAddressMutation();
  const [deleteAddress] = useDeleteAddressMutation();
  const [addressId] = useState(() => address?.id ?? createUuid());
  const { control, formState, handleSubmit, setError, setValue } = useForm({
    defaultValues: address ?? { recipientName: '', phone, region: '', street: '' },
    resolver: yupResolver(createAddressSchema(t)),
  });
  const markSaved = useDiscardGuard(formState.isDirty);

  const [submitAddress, submitState] = useSubmit(async (body) => {
    const { error } = await saveAddress({ addressId, body });
    if (error?.code === 'invalid_phone') {
      setError('phone', { message: getErrorMessage(t, error) }, { shouldFocus: true });
      return;
    }
    if (error) throw error;
    markSaved();
    showSuccess(t('common.saved'));
    if (isForCart) navigation.popTo('Cart', { addressId });
    else navigation.goBack();
  });

  async function deleteAndClose() {
    await deleteAddress(addressId).unwrap();
    markSaved();
    navigation.goBack();
  }

  function applySuggestion(suggestion) {
    for (const [name, value] of Object.entries(suggestion)) {
      if (value) setValue(name, value, { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <Screen
      header={<Header title={address ? t('shop.addresses.edit') : t('shop.addresses.new')} />}
      footer={
        <SubmitFooter
          label={t('shop.addresses.save')}
          state={submitState}
          onPress={handleSubmit(submitAddress)}
        />
      }
    >
      <ScrollBody>
        {isLocationEnabled && <LocationSuggestion onAccept={applySuggestion} />}
        <AddressFields control={control} />
        {address && (
          <ConfirmedActionButton
            variant="plain"
            tone="danger"
            icon="trash-outline"
            label={t('shop.addresses.delete')}
            confirmation={{
              title: t('shop.addresses.deleteTitle'),
              message: t('shop.addresses.deleteMessage'),
            }}
            successMessage={t('shop.addresses.deleted')}
            runAction={deleteAndClose}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
