import { SubmitFooter } from '../../../components/form/SubmitFooter';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { useSubmit } from '../../../components/form/useSubmit';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { useToast } from '../../../components/toast';

/** The screen around a react-hook-form `form`. `onSaved` runs after `onSave(values)` resolves. */
export function CareForm({ form, header, submitLabel, successMessage, onSave, onSaved, children }) {
  const { showSuccess } = useToast();
  const markSaved = useDiscardGuard(form.formState.isDirty);

  const [saveForm, submitState] = useSubmit(async (values) => {
    await onSave(values);
    markSaved();
    showSuccess(successMessage);
    await onSaved();
  });

  return (
    <Screen
      header={header}
      footer={
        <SubmitFooter
          label={submitLabel}
          state={submitState}
          onPress={form.handleSubmit(saveForm)}
        />
      }
    >
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}
