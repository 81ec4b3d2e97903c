import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestSignInCodeMutation } from '../../api/accountsApi';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useToast } from '../../components/toast';
import { useNow } from '../../components/useNow';

const RESEND_DELAY_SECONDS = 60;

export function ResendCodeButton({ phone }) {
  const { t, i18n } = useTranslation();
  const { showError, showSuccess } = useToast();
  const [requestSignInCode, { isLoading }] = useRequestSignInCodeMutation();
  const now = useNow(1000);
  const [sentAt, setSentAt] = useState(now);
  const seconds = RESEND_DELAY_SECONDS - Math.round((now - sentAt) / 1000);

  async function resendCode() {
    await requestSignInCode({ phone, language: i18n.language }).unwrap();
    setSentAt(now);
    showSuccess(t('auth.code.resent'));
  }

  if (seconds > 0) {
    return (
      <Text variant="label" color="textMuted" align="center">
        {t('auth.code.resendIn', { seconds })}
      </Text>
    );
  }
  return (
    <Button
      variant="plain"
      label={t('auth.code.resend')}
      isLoading={isLoading}
      onPress={() => resendCode().catch(showError)}
    />
  );
}
