import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { BrandHeader } from './BrandHeader';
import { Button } from '../../components/Button';
import { DisclaimerCard } from '../../components/DisclaimerCard';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { useToast } from '../../components/toast';
import { updatePreferences } from '../../store/preferencesSlice';

export function DisclaimerScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showError } = useToast();

  function handleAccept() {
    dispatch(updatePreferences({ hasAcceptedDisclaimer: true })).catch(showError);
  }

  return (
    <Screen
      header={<BrandHeader />}
      footer={<Button label={t('auth.disclaimer.accept')} onPress={handleAccept} />}
    >
      <ScrollBody>
        <SectionHeader title={t('auth.disclaimer.title')} />
        <DisclaimerCard />
      </ScrollBody>
    </Screen>
  );
}
