import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useWithdrawStaffApplicationMutation } from '../../../api/staffApi';
import { Button } from '../../../components/Button';
import { useDialogs } from '../../../components/dialogs/DialogProvider';
import { SubmitFooter } from '../../../components/form/SubmitFooter';
import { useSubmit } from '../../../components/form/useSubmit';
import { useToast } from '../../../components/toast';
import { selectProfiles, selectUser } from '../../../store/sessionSlice';
import { refreshSession } from '../../../store/sessionThunks';

/** `textKey` is the locale key of its action, title, message and done texts. */
function WithdrawButton({ textKey }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { confirmAction } = useDialogs();
  const { showSuccess } = useToast();
  const [withdrawApplication] = useWithdrawStaffApplicationMutation();
  const label = t(`${textKey}.action`);

  const [confirmWithdrawal, submitState] = useSubmit(async () => {
    const isConfirmed = await confirmAction({
      title: t(`${textKey}.title`),
      message: t(`${textKey}.message`),
      confirmLabel: label,
    });
    if (!isConfirmed) return;
    await withdrawApplication().unwrap();
    await dispatch(refreshSession());
    showSuccess(t(`${textKey}.done`));
  });

  return (
    <SubmitFooter
      variant="plain"
      tone="neutral"
      label={label}
      state={submitState}
      onPress={confirmWithdrawal}
    />
  );
}

export function ApplicationActions({ application, status }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useSelector(selectUser);
  const hasProfile = useSelector(selectProfiles).length > 0;
  const isPending = status === 'pending';
  return (
    <>
      <Button
        variant={isPending ? 'tinted' : 'filled'}
        label={t(`staff.application.statuses.${status}.action`)}
        onPress={() => navigation.navigate('StaffApplicationForm', { application })}
      />
      {role === 'patient' && isPending && <WithdrawButton textKey="staff.application.withdraw" />}
      {/* A patient without a profile would see only Profile setup. */}
      {role === 'staff' && hasProfile && <WithdrawButton textKey="staff.application.leave" />}
    </>
  );
}
