import { useTranslation } from 'react-i18next';

import { useDialogs } from '../../components/dialogs/DialogProvider';
import { SubmitFooter } from '../../components/form/SubmitFooter';
import { useSubmit } from '../../components/form/useSubmit';

/** A destructive action that asks first. `textKey` has a label, a title and a message. */
export function ConfirmedButton({ textKey, onConfirm, ...buttonProps }) {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();
  const [runAction, submitState] = useSubmit(onConfirm);

  async function handlePress() {
    const isConfirmed = await confirmAction({
      title: t(`${textKey}.title`),
      message: t(`${textKey}.message`),
      confirmLabel: t(`${textKey}.label`),
      tone: 'danger',
    });
    if (isConfirmed) await runAction();
  }

  return (
    <SubmitFooter
      variant="plain"
      tone="danger"
      label={t(`${textKey}.label`)}
      state={submitState}
      onPress={handlePress}
      {...buttonProps}
    />
  );
}
