import { Button } from '../Button';
import { ErrorNotice } from '../Notice';

/** A form's footer: why the last attempt failed, and the button. `state` comes from useSubmit. */
export function SubmitFooter({ state: { error, isSubmitting }, ...buttonProps }) {
  return (
    <>
      <ErrorNotice error={error} />
      <Button isLoading={isSubmitting} {...buttonProps} />
    </>
  );
}
