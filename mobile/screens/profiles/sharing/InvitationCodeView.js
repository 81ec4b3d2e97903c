import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Pill } from '../../../components/Pill';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/toast';
import { formatInstant } from '../../../locales/formatters';
import { useServices } from '../../../store/dependencies';

export function InvitationCodeView({ header, code, invitation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { linking } = useServices();
  const { showError } = useToast();
  const time = formatInstant(t, invitation.expiresAt);

  function shareCode() {
    linking.shareText(t('profiles.invite.shareMessage', { code, time })).catch(showError);
  }

  return (
    <Screen
      header={header}
      footer={
        <Row>
          <Button variant="tinted" label={t('common.done')} onPress={() => navigation.goBack()} />
          <Column fill>
            <Button icon="share-outline" label={t('profiles.invite.share')} onPress={shareCode} />
          </Column>
        </Row>
      }
    >
      <ScrollBody>
        <Card>
          <Column align="center" gap="sm">
            <Row>
              <Pill icon="key" label={t(`profiles.roles.${invitation.role}`)} />
            </Row>
            <Text selectable variant="title" align="center" style={styles.code}>
              {code}
            </Text>
            <Text variant="caption" color="textMuted" align="center">
              {t('profiles.invite.validity', { time })}
            </Text>
          </Column>
        </Card>
        <Notice icon="lock-closed" message={t('profiles.invite.shownOnce')} />
        <EmptyState
          icon="paper-plane"
          title={t('profiles.invite.readyTitle')}
          message={t('profiles.invite.readyMessage')}
        />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 30, lineHeight: 44, letterSpacing: 1 },
});
