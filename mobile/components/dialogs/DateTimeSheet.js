import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../store/dependencies';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Column } from '../Layout';
import { useTheme } from '../ThemeProvider';

export function DateTimeSheet({ title, value, onResolve, ...pickerProps }) {
  const { t, i18n } = useTranslation();
  const { isDark } = useTheme();
  const { InlinePicker } = useServices().dateTimePicker;
  const [date, setDate] = useState(value);
  return (
    <BottomSheet
      title={title}
      onDismiss={() => onResolve(null)}
      footer={<Button label={t('common.done')} onPress={() => onResolve(date)} />}
    >
      <Column align="center">
        <InlinePicker
          {...pickerProps}
          value={date}
          onChange={setDate}
          locale={i18n.language}
          themeVariant={isDark ? 'dark' : 'light'}
        />
      </Column>
    </BottomSheet>
  );
}
