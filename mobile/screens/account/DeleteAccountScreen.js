import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { StatementList } from './StatementList';
import { useListAccountCaregiversQuery } from '../../api/accountsApi';
import { Avatar } from '../../components/Avatar';
import { useDialogs } from '../../components/dialogs/DialogProvider';
import { SubmitFooter } from '../../components/form/SubmitFooter';
import { useSubmit } from '../../components/form/useSubmit';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useToast } from '../../components/toast';
import { isOwnProfile } from '../../domain/profiles';
import { getProfileTextOptions } from '../../locales/profileTextOptions';
import { selectProfiles } from '../../store/sessionSlice';
import { deleteAccount } from '../../store/sessionThunks';
import { getCaregiverName } from '../profiles/sharing/caregiverName';

const CONSEQUENCES = [
  { name: 'deletedHealth', icon: 'water', tone: 'danger' },
  { name: 'deletedPosts', icon: 'chatbubbles', tone: 'danger' },
  { name: 'cancelledOrders', icon: 'bag-handle', tone: 'warning' },
  { name: 'keptEntries', icon: 'people', tone: 'neutral' },
];

function ExportSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ownProfiles = useSelector(selectProfiles).filter(isOwnProfile);
  if (ownProfiles.length === 0) return null;
  return (
    <ListSection title={t('account.deletion.exportFirst')}>
      {ownProfiles.map((profile) => (
        <ListRow
          key={profile.id}
          icon="document-text"
          title={t('account.deletion.export', getProfileTextOptions(profile))}
          subtitle={t('me.exportHint')}
          onPress={() => navigation.navigate('Export', { profileId: profile.id })}
        />
      ))}
    </ListSection>
  );
}

function CaregiversSection({ caregivers }) {
  const { t } = useTranslation();
  if (caregivers.length === 0) return null;
  return (
    <ListSection title={t('account.deletion.caregivers')}>
      {caregivers.map((caregiver) => (
        <ListRow
          key={caregiver.id}
          leading={<Avatar name={caregiver.displayName} tone="exercise" size={38} />}
          title={getCaregiverName(t, caregiver)}
          subtitle={t('account.deletion.lostLog', { name: caregiver.profileName })}
        />
      ))}
    </ListSection>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { confirmAction } = useDialogs();
  const { showSuccess } = useToast();
  const caregiversQuery = useListAccountCaregiversQuery();

  const [confirmDeletion, submitState] = useSubmit(async () => {
    const isConfirmed = await confirmAction({
      title: t('account.deletion.confirm.title'),
      message: t('account.deletion.confirm.message'),
      confirmLabel: t('account.deletion.confirm.action'),
      cancelLabel: t('account.deletion.confirm.cancel'),
      tone: 'danger',
    });
    if (!isConfirmed) return;
    await dispatch(deleteAccount());
    showSuccess(t('account.deletion.done'));
  });

  return (
    <Screen
      header={<Header title={t('me.deleteAccount')} />}
      footer={
        <SubmitFooter
          tone="danger"
          label={t('account.deletion.action')}
          disabled={!caregiversQuery.currentData}
          state={submitState}
          onPress={confirmDeletion}
        />
      }
    >
      <ScrollBody>
        <QueryState query={caregiversQuery}>
          {(caregivers) => (
            <>
              <Notice tone="danger" icon="warning" message={t('account.deletion.warning')} />
              <ExportSection />
              <CaregiversSection caregivers={caregivers} />
              <StatementList title={t('account.deletion.consequences')} statements={CONSEQUENCES} />
            </>
          )}
        </QueryState>
      </ScrollBody>
    </Screen>
  );
}
