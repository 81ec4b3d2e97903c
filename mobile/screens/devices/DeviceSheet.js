import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useUnpairDeviceMutation, useUpdateDeviceMutation } from '../../api/devicesApi';
import { BottomSheet } from '../../components/BottomSheet';
import { ConfirmedActionButton } from '../../components/ConfirmedActionButton';
import { SubmitFooter } from '../../components/form/SubmitFooter';
import { TextField } from '../../components/form/TextField';
import { createNameSchema } from '../../components/form/textSchema';
import { useSubmit } from '../../components/form/useSubmit';
import { useToast } from '../../components/toast';
import { joinDetails } from '../../locales/formatters';

function RenameForm({ device: { profileId, id, name }, onSaved }) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const [updateDevice] = useUpdateDeviceMutation();
  const { control, handleSubmit } = useForm({
    defaultValues: { name },
    resolver: yupResolver(object({ name: createNameSchema(t) })),
  });

  const [saveName, submitState] = useSubmit(async (body) => {
    await updateDevice({ profileId, id, body }).unwrap();
    showSuccess(t('common.saved'));
    onSaved();
  });

  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('devices.name')}
        hint={t('devices.nameHint')}
        returnKeyType="done"
        onSubmitEditing={handleSubmit(saveName)}
      />
      <SubmitFooter label={t('common.save')} state={submitState} onPress={handleSubmit(saveName)} />
    </>
  );
}

export function DeviceSheet({ device, onDismiss }) {
  const { t } = useTranslation();
  const [unpairDevice] = useUnpairDeviceMutation();
  const { name, model, serial } = device;
  return (
    <BottomSheet
      title={t('devices.details')}
      subtitle={joinDetails([model, serial && t('devices.serial', { serial })])}
      onDismiss={onDismiss}
    >
      <RenameForm device={device} onSaved={onDismiss} />
      <ConfirmedActionButton
        variant="plain"
        tone="danger"
        label={t('devices.unpair.action')}
        confirmation={{
          title: t('devices.unpair.title', { name }),
          message: t('devices.unpair.message'),
        }}
        successMessage={t('devices.unpair.done')}
        runAction={() => unpairDevice(device).unwrap()}
      />
    </BottomSheet>
  );
}
