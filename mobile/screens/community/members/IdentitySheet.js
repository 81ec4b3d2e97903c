import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { BottomSheet } from '../../../components/BottomSheet';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { SubmitFooter } from '../../../components/form/SubmitFooter';
import { useSubmit } from '../../../components/form/useSubmit';
import { findMemberTag, MEMBER_TAGS } from '../../../domain/community';
import { updateCommunityIdentity } from '../../../store/communityThunks';
import { selectProfiles, selectUser } from '../../../store/sessionSlice';
import { createDisplayNameSchema, DisplayNameField } from '../../me/DisplayNameField';

function IdentityForm({ submitLabel, onSaved }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { displayName } = useSelector(selectUser);
  const tag = findMemberTag(useSelector(selectProfiles));
  const { control, handleSubmit } = useForm({
    defaultValues: { displayName, tag },
    resolver: yupResolver(createDisplayNameSchema(t)),
  });

  const [saveIdentity, submitState] = useSubmit(async (identity) => {
    await dispatch(updateCommunityIdentity(identity));
    onSaved();
  });

  return (
    <>
      <DisplayNameField
        control={control}
        label={t('community.identity.name')}
        placeholder={t('community.identity.namePlaceholder')}
        hint={t('community.identity.nameHint')}
        autoFocus={!displayName}
      />
      {tag ? (
        <ChoiceField
          control={control}
          name="tag"
          label={t('community.identity.tag')}
          options={MEMBER_TAGS.map((value) => ({ value, label: t(`community.tags.${value}`) }))}
        />
      ) : null}
      <SubmitFooter label={submitLabel} state={submitState} onPress={handleSubmit(saveIdentity)} />
    </>
  );
}

/** Edits the user's display name and, if they own a profile, their tag. */
export function IdentitySheet({ onDismiss, ...formProps }) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      title={t('community.identity.title')}
      subtitle={t('community.identity.subtitle')}
      onDismiss={onDismiss}
    >
      <IdentityForm {...formProps} />
    </BottomSheet>
  );
}
