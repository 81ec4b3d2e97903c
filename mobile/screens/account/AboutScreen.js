import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import appManifest from '../../app.json';
import { Logo } from '../../components/artwork/Logo';
import { DisclaimerCard } from '../../components/DisclaimerCard';
import { Header } from '../../components/Header';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useDialer } from '../../components/useDialer';
import { selectAppConfig } from '../../store/sessionSlice';
import { RouteRow } from '../me/RouteRow';

function AboutHeader() {
  const { t } = useTranslation();
  return (
    <Header
      title={t('account.about.title')}
      subtitle={t('account.about.version', { version: appManifest.expo.version })}
    >
      <Row gap="md">
        <Logo size={64} />
        <Column fill>
          <Text variant="title" color="onHeader">
            Isletta
          </Text>
          <Text variant="caption" color="onHeaderMuted">
            {t('auth.tagline')}
          </Text>
        </Column>
      </Row>
    </Header>
  );
}

export function AboutScreen() {
  const { t } = useTranslation();
  const dialNumber = useDialer();
  const { clinicName, clinicPhone, helplinePhone } = useSelector(selectAppConfig);
  return (
    <Screen header={<AboutHeader />}>
      <ScrollBody>
        <SectionHeader title={t('account.about.disclaimer')} />
        <DisclaimerCard />
        <ListSection title={t('account.about.credits')}>
          <RouteRow name="FoodSources" textKey="foodSources" icon="restaurant" tone="carbs" />
          <RouteRow name="ModelCredits" textKey="modelCredits" icon="camera" tone="insulin" />
        </ListSection>
        <ListSection title={t('account.about.contact')}>
          <ListRow
            icon="call"
            tone="danger"
            title={t('common.helpline')}
            subtitle={helplinePhone}
            onPress={() => dialNumber(helplinePhone)}
          />
          <ListRow
            icon="business"
            title={clinicName}
            subtitle={clinicPhone}
            onPress={() => dialNumber(clinicPhone)}
          />
        </ListSection>
      </ScrollBody>
    </Screen>
  );
}
