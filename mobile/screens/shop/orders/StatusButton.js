import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useChangeOrderStatusMutation } from '../../../api/shopApi';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ConfirmedActionButton } from '../../../components/ConfirmedActionButton';
import { SubmitFooter } from '../../../components/form/SubmitFooter';
import { TextField } from '../../../components/form/TextField';
import { useSubmit } from '../../../components/form/useSubmit';
import { useToast } from '../../../components/toast';
import { MAX_TRACKING_NUMBER_LENGTH } from '../../../domain/shop/limits';
import { formatYuan } from '../../../domain/shop/money';

function ShipmentSheet({ order, onDismiss }) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const [changeStatus] = useChangeOrderStatusMutation();
  const { control, handleSubmit } = useForm({ defaultValues: { trackingNumber: '' } });

  const [markShipped, submitState] = useSubmit(async ({ trackingNumber }) => {
    await changeStatus({ orderId: order.id, body: { status: 'shipped', trackingNumber } }).unwrap();
    showSuccess(t('shop.transitions.shipped.done'));
    onDismiss();
  });

  return (
    <BottomSheet
      title={t('shop.transitions.shipped.title')}
      subtitle={t('shop.transitions.shipped.message')}
      onDismiss={onDismiss}
      footer={
        <SubmitFooter
          label={t('shop.transitions.shipped.action')}
          state={submitState}
          onPress={handleSubmit(markShipped)}
        />
      }
    >
      <TextField
        control={control}
        name="trackingNumber"
        label={t('shop.order.tracking')}
        hint={t('shop.order.trackingHint')}
        maxLength={MAX_TRACKING_NUMBER_LENGTH}
        autoCorrect={false}
      />
    </BottomSheet>
  );
}

function ShipButton({ order }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button label={t('shop.transitions.shipped.action')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <ShipmentSheet order={order} onDismiss={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** Moves `order` to `status`, one of its `nextStatuses`, after a confirmation. */
export function StatusButton({ order, status, ...buttonProps }) {
  const { t } = useTranslation();
  const [changeStatus] = useChangeOrderStatusMutation();
  if (status === 'shipped') return <ShipButton order={order} />;
  return (
    <ConfirmedActionButton
      label={t(`shop.transitions.${status}.action`)}
      confirmation={{
        title: t(`shop.transitions.${status}.title`, { total: formatYuan(order.total) }),
        message: t(`shop.transitions.${status}.message`),
        cancelLabel: t('shop.notNow'),
      }}
      successMessage={t(`shop.transitions.${status}.done`)}
      runAction={() => changeStatus({ orderId: order.id, body: { status } }).unwrap()}
      {...buttonProps}
    />
  );
}
