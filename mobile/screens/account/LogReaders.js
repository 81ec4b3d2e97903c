import { useTranslation } from 'react-i18next';

import { useGetSharingQuery } from '../../api/profilesApi';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { SectionHeader } from '../../components/SectionHeader';
import { ListSkeleton } from '../../components/Skeleton';
import { joinDetails } from '../../locales/formatters';
import { getProfileTextOptions } from '../../locales/profileTextOptions';
import { InvitationList } from '../profiles/sharing/InvitationList';
import { MemberList } from '../profiles/sharing/MemberList';

function CareTeamList({ careTeam, isShared }) {
  const { t } = useTranslation();
  const access = isShared ? t('profiles.roles.viewer') : t('account.privacy.notShared');
  return (
    <ListSection title={t('account.privacy.careTeam')}>
      {careTeam.map(({ id, displayName, staffKind }) => (
        <ListRow
          key={id}
          leading={<Avatar name={displayName} tone={isShared ? 'primary' : 'neutral'} size={38} />}
          title={displayName || t('profiles.sharing.unnamed')}
          subtitle={joinDetails([t(`common.staffKinds.${staffKind}`), access])}
        />
      ))}
    </ListSection>
  );
}

export function LogReaders({ profile }) {
  const { t } = useTranslation();
  const query = useGetSharingQuery(profile.id);
  return (
    <>
      <SectionHeader title={t('account.privacy.readers', getProfileTextOptions(profile))} />
      <QueryState query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {({ caregivers, careTeam, invitations }) => (
          <>
            <MemberList profile={profile} caregivers={caregivers} />
            {invitations.length > 0 && (
              <InvitationList profileId={profile.id} invitations={invitations} />
            )}
            {careTeam.length > 0 && (
              <CareTeamList careTeam={careTeam} isShared={profile.shareLogWithCareTeam} />
            )}
            <Notice icon="lock-closed" message={t('account.privacy.nobodyElse')} />
          </>
        )}
      </QueryState>
    </>
  );
}
