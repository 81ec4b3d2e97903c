import { useTranslation } from 'react-i18next';

import { InvitationList } from './InvitationList';
import { MemberList } from './MemberList';
import { QueryState } from '../../../components/QueryState';
import { SectionHeader } from '../../../components/SectionHeader';
import { ListSkeleton } from '../../../components/Skeleton';

export function SharingSection({ profile, query }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('profiles.sharing.title')} />
      <QueryState query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {({ caregivers, invitations }) => (
          <>
            <MemberList profile={profile} caregivers={caregivers} />
            {invitations.length > 0 && (
              <InvitationList profileId={profile.id} invitations={invitations} />
            )}
          </>
        )}
      </QueryState>
    </>
  );
}
