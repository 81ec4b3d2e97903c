import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { MemberSummary } from './Byline';
import { IdentitySheet } from './IdentitySheet';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { findMemberTag } from '../../../domain/community';
import { selectProfiles, selectUser } from '../../../store/sessionSlice';

/** The user as other members see them, with a button to change that. */
export function IdentityRow() {
  const { t } = useTranslation();
  const { displayName, role, staffKind, verified } = useSelector(selectUser);
  const tag = findMemberTag(useSelector(selectProfiles));
  const [isEditing, setIsEditing] = useState(false);
  const member = { displayName, staffKind: role === 'staff' && verified ? staffKind : null };
  const closeSheet = () => setIsEditing(false);
  return (
    <Row align="flex-start">
      <Column fill>
        <MemberSummary member={member} tag={tag} caption={t('community.identity.caption')} />
      </Column>
      <IconButton
        icon="create-outline"
        color="primary"
        background="primaryTint"
        label={t('community.identity.edit')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <IdentitySheet submitLabel={t('common.save')} onSaved={closeSheet} onDismiss={closeSheet} />
      )}
    </Row>
  );
}
