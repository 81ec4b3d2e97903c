import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Keyboard } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { BottomSheet } from './BottomSheet';
import { ThemeContext } from './ThemeProvider';
import { createTheme } from '../constants/theme';
import { createI18n } from '../locales/i18n';

async function renderSheet() {
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <ThemeContext value={createTheme({ isDark: false, language: 'en' })}>
        <PaperProvider>
          <BottomSheet title="Portion" onDismiss={jest.fn()} />
        </PaperProvider>
      </ThemeContext>
    </I18nextProvider>,
  );
  await screen.findByRole('heading', { name: 'Portion' });
}

test("Paper's inner layer fills the screen on iOS", async () => {
  await renderSheet();

  expect(screen.getByTestId('modal-surface')).toHaveStyle({ flex: 1 });
});

test('opening a sheet closes the keyboard', async () => {
  jest.spyOn(Keyboard, 'dismiss');

  await renderSheet();

  expect(Keyboard.dismiss).toHaveBeenCalledTimes(1);
});
