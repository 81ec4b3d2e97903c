import { Button } from './Button';
import { useDialogs } from './dialogs/DialogProvider';
import { useSubmit } from './form/useSubmit';
import { useToast } from './toast';

/**
 * Asks `confirmation` (`{ title, message, cancelLabel? }`), then awaits `runAction()`. The result is
 * a toast, because the refreshed data usually removes the button.
 */
export function ConfirmedActionButton({ confirmation, successMessage, runAction, ...buttonProps }) {
  const { confirmAction } = useDialogs();
  const { showError, showSuccess } = useToast();

  const [submitAction, { isSubmitting }] = useSubmit(() =>
    runAction().then(() => showSuccess(successMessage), showError),
  );

  async function handlePress() {
    const { label, tone } = buttonProps;
    if (await confirmAction({ ...confirmation, confirmLabel: label, tone })) await submitAction();
  }

  return <Button isLoading={isSubmitting} onPress={handlePress} {...buttonProps} />;
}
