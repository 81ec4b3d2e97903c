import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import { object, string } from 'yup';

import { BrandHeader } from './BrandHeader';
import { useRequestSignInCodeMutation } from '../../api/accountsApi';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextField } from '../../components/form/TextField';
import { useSubmit } from '../../components/form/useSubmit';
import { Column } from '../../components/Layout';
import { ErrorNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { selectUser } from '../../store/sessionSlice';

export function SignInScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const expiredUser = useSelector(selectUser);
  const [requestSignInCode] = useRequestSignInCodeMutation();
  const schema = object({ phone: string().trim().required(t('auth.signIn.phoneRequired')) });
  const { control, handleSubmit } = useForm({
    defaultValues: { phone: expiredUser?.phone ?? '' },
    resolver: yupResolver(schema),
  });

  const [sendCode, { isSubmitting, error }] = useSubmit(async (values) => {
    // On Android, a keyboard that stays open sends the next screen no event and covers its footer.
    Keyboard.dismiss();
    const { phone } = await requestSignInCode({ ...values, language: i18n.language }).unwrap();
    navigation.navigate('SignInCode', { phone });
  });

  return (
    <Screen
      header={<BrandHeader isClosable={Boolean(expiredUser)} />}
      footer={
        <Button
          label={t('auth.signIn.sendCode')}
          isLoading={isSubmitting}
          onPress={handleSubmit(sendCode)}
        />
      }
    >
      <ScrollBody>
        <Card>
          <Column gap="xs">
            <Text variant="title" role="heading">
              {t('auth.signIn.title')}
            </Text>
            <Text color="textMuted">{t('auth.signIn.message')}</Text>
          </Column>
          <TextField
            control={control}
            name="phone"
            label={t('auth.signIn.phone')}
            hint={t('auth.signIn.phoneHint')}
            inputMode="tel"
            autoComplete="tel"
            maxLength={40}
            onSubmitEditing={handleSubmit(sendCode)}
          />
          <ErrorNotice error={error} />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
