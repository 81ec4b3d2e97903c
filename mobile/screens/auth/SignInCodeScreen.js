import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { CODE_LENGTH, CodeInput } from './CodeInput';
import { ResendCodeButton } from './ResendCodeButton';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useSubmit } from '../../components/form/useSubmit';
import { Header } from '../../components/Header';
import { ErrorNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { formatPhoneNumber } from '../../locales/phoneFormatters';
import { selectUser } from '../../store/sessionSlice';
import { signIn } from '../../store/sessionThunks';
import { syncAccount } from '../../store/syncThunks';

export function SignInCodeScreen({ navigation, route }) {
  const { phone } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isRenewal = useSelector(selectUser)?.phone === phone;
  const [typedCode, setTypedCode] = useState('');

  const [submitCode, { isSubmitting, error }] = useSubmit(async (code) => {
    await dispatch(signIn({ phone, code }));
    if (!isRenewal) return;
    navigation.popToTop();
    await dispatch(syncAccount());
  });

  return (
    <Screen
      header={
        <Header
          title={t('auth.code.title')}
          subtitle={t('auth.code.sentTo', { phone: formatPhoneNumber(phone) })}
        />
      }
      footer={
        <Button
          label={t('auth.code.submit')}
          disabled={typedCode.length < CODE_LENGTH}
          isLoading={isSubmitting}
          onPress={() => submitCode(typedCode)}
        />
      }
    >
      <ScrollBody>
        <Card title={t('auth.code.label')} subtitle={t('auth.code.hint')}>
          <CodeInput onTextChange={setTypedCode} onFilled={submitCode} />
          <ErrorNotice error={error} />
        </Card>
        <ResendCodeButton phone={phone} />
      </ScrollBody>
    </Screen>
  );
}
