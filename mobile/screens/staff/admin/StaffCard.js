import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { CredentialList } from '../CredentialList';

/** An applicant or staff member, with the admin's actions as `children`. */
export function StaffCard({ name, staffKind, credentials, children }) {
  const { t } = useTranslation();
  return (
    <Card role="group" aria-label={name}>
      <Row gap="md">
        <Avatar name={name} />
        <Column fill>
          <Text variant="section">{name}</Text>
          <Text variant="label" color="primary">
            {t(`common.staffKinds.${staffKind}`)}
          </Text>
        </Column>
      </Row>
      <Divider />
      <CredentialList values={credentials} />
      {children}
    </Card>
  );
}
