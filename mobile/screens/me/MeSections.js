import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { RouteRow } from './RouteRow';
import { ListSection } from '../../components/ListSection';
import { canEditLog, isOwnProfile } from '../../domain/profiles';
import { getProfileTextOptions } from '../../locales/profileTextOptions';
import { selectProfiles } from '../../store/sessionSlice';
import { ProfileRow } from '../profiles/ProfileRow';

const MAX_LISTED_PROFILE_COUNT = 3;

export function ProfilesSection() {
  const { t } = useTranslation();
  const profiles = useSelector(selectProfiles);
  return (
    <ListSection title={t('profiles.list.title')}>
      {profiles.slice(0, MAX_LISTED_PROFILE_COUNT).map((profile) => (
        <ProfileRow key={profile.id} profile={profile} />
      ))}
      <RouteRow name="Profiles" textKey="allProfiles" icon="people" tone="neutral" />
    </ListSection>
  );
}

export function CareSection({ profile }) {
  const { t } = useTranslation();
  const hasOwnProfile = useSelector(selectProfiles).some(isOwnProfile);
  return (
    <ListSection title={t('me.sections.care', getProfileTextOptions(profile))}>
      <RouteRow
        name="CarePlan"
        textKey="carePlan"
        params={{ profileId: profile.id }}
        icon="heart"
        tone="success"
      />
      {hasOwnProfile && (
        <RouteRow name="Consultations" textKey="consultations" icon="chatbubbles" />
      )}
      <RouteRow name="Reminders" textKey="reminders" icon="alarm" tone="carbs" />
    </ListSection>
  );
}

export function DataSection({ profile }) {
  const { t } = useTranslation();
  const params = { profileId: profile.id };
  const isEditor = canEditLog(profile);
  return (
    <ListSection title={t('me.sections.data', getProfileTextOptions(profile))}>
      {isEditor && (
        <RouteRow
          name="Devices"
          textKey="devices"
          params={params}
          icon="bluetooth"
          tone="exercise"
        />
      )}
      {isEditor && (
        <RouteRow
          name="FileImport"
          textKey="fileImport"
          params={params}
          icon="download"
          tone="insulin"
        />
      )}
      <RouteRow name="Export" textKey="export" params={params} icon="document-text" />
    </ListSection>
  );
}

export function ShopSection() {
  const { t } = useTranslation();
  return (
    <ListSection title={t('me.sections.shop')}>
      <RouteRow name="Shop" textKey="shop" icon="bag-handle" tone="carbs" />
      <RouteRow name="Orders" textKey="orders" icon="receipt" tone="exercise" />
      <RouteRow name="Membership" textKey="membership" icon="ribbon" tone="insulin" />
    </ListSection>
  );
}

export function AccountSection({ isAdmin }) {
  const { t } = useTranslation();
  return (
    <ListSection title={t('me.sections.account')}>
      <RouteRow name="Privacy" textKey="privacy" icon="lock-closed" tone="insulin" />
      {!isAdmin && (
        <RouteRow name="StaffApplication" textKey="staffApplication" icon="shield-checkmark" />
      )}
      <RouteRow name="About" textKey="about" icon="information-circle" tone="neutral" />
      <RouteRow name="DeleteAccount" textKey="deleteAccount" icon="trash" tone="danger" />
    </ListSection>
  );
}
