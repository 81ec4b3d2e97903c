import { useTranslation } from 'react-i18next';
import { OtpInput } from 'react-native-otp-entry';

import { useTheme } from '../../components/ThemeProvider';
import { RADIUS } from '../../constants/theme';

export const CODE_LENGTH = 6;

export function CodeInput(props) {
  const { t } = useTranslation();
  const { colors, typography } = useTheme();
  return (
    <OtpInput
      numberOfDigits={CODE_LENGTH}
      type="numeric"
      focusColor={colors.primary}
      textInputProps={{ 'aria-label': t('auth.code.label') }}
      textProps={{ maxFontSizeMultiplier: 1.3 }}
      theme={{
        containerStyle: { gap: 6 },
        pinCodeContainerStyle: {
          flex: 1,
          borderColor: colors.inputBorder,
          borderRadius: RADIUS.badge,
          borderWidth: 1.5,
        },
        pinCodeTextStyle: { ...typography.title, color: colors.text },
      }}
      {...props}
    />
  );
}
