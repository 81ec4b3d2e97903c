import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { Column, Row } from '../../components/Layout';
import { RoleBadge } from '../../components/RoleBadge';
import { Text } from '../../components/Text';
import { formatPhoneNumber } from '../../locales/phoneFormatters';
import { selectUser } from '../../store/sessionSlice';

export function AccountCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName, phone, staffKind, verified } = useSelector(selectUser);
  return (
    <Card onPress={() => navigation.navigate('DisplayName')}>
      <Row gap="md">
        <Avatar name={displayName} tone="exercise" size={56} />
        <Column fill align="flex-start">
          <Text variant="header">{displayName || t('me.account.addName')}</Text>
          <Text variant="caption" color="textMuted">
            {formatPhoneNumber(phone)}
          </Text>
          {verified && <RoleBadge staffKind={staffKind} />}
        </Column>
        <IconBadge icon="create-outline" tone="neutral" />
      </Row>
    </Card>
  );
}
