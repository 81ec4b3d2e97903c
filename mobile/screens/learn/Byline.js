import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Column, Row } from '../../components/Layout';
import { RoleBadge } from '../../components/RoleBadge';
import { Text } from '../../components/Text';

export function AuthorName({ user, variant }) {
  const { t } = useTranslation();
  return (
    <Row wrap style={styles.nameRow}>
      <Text variant={variant}>{user.displayName || t('learn.careTeam')}</Text>
      <RoleBadge staffKind={user.staffKind} />
    </Row>
  );
}

export function Byline({ user, detail }) {
  return (
    <Row gap="md">
      <Avatar name={user.displayName} />
      <Column fill>
        <AuthorName user={user} variant="bodyStrong" />
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  nameRow: { rowGap: 2 },
});
