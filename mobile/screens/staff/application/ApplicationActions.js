import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useWithdrawStaffApplicationMutation } from '../../../api/staffApi';
import { Button } from '../../../components/Button';
import { ConfirmedActionButton } from '../../../components/ConfirmedActionButton';
import { selectProfiles, selectUser } from '../../../store/sessionSlice';
import { refreshSession } from '../../../store/sessionThunks';

/** `textKey` is the locale key of its action, title, message and done texts. */
function WithdrawButton({ textKey }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [withdrawApplication] = useWithdrawStaffApplicationMutation();

  async function withdrawAndRefresh() {
    await withdrawApplication().unwrap();
    await dispatch(refreshSession());
  }

  return (
    <ConfirmedActionButton
      variant="plain"
      tone="neutral"
      label={t(`${textKey}.action`)}
      confirmation={{ title: t(`${textKey}.title`), message: t(`${textKey}.message`) }}
      successMessage={t(`${textKey}.done`)}
      runAction={withdrawAndRefresh}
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
