import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { EmptyState } from '../components/EmptyState';
import { Header } from '../components/Header';
import { Screen } from '../components/Screen';
import { ScrollBody } from '../components/ScrollBody';
import { selectProfileById } from '../store/sessionSlice';

/** Guarantees a screen with a `profileId` parameter that the account still has that profile. */
export function ProfileGuard({ route, children }) {
  const { t } = useTranslation();
  const profileId = route.params?.profileId;
  const isMissing = useSelector(
    (state) => Boolean(profileId) && !selectProfileById(state, profileId),
  );
  if (!isMissing) return children;
  return (
    <Screen header={<Header title={t('profiles.unavailable.header')} />}>
      <ScrollBody>
        <EmptyState
          icon="lock-closed"
          title={t('profiles.unavailable.title')}
          message={t('errors.profile_not_found')}
        />
      </ScrollBody>
    </Screen>
  );
}
