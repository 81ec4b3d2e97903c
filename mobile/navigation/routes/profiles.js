import { DisplayNameScreen } from '../../screens/me/DisplayNameScreen';
import { EditProfileScreen } from '../../screens/profiles/EditProfileScreen';
import { ProfileDetailScreen } from '../../screens/profiles/ProfileDetailScreen';
import { ProfileListScreen } from '../../screens/profiles/ProfileListScreen';
import { ProfileSetupScreen } from '../../screens/profiles/ProfileSetupScreen';
import { InviteCaregiverScreen } from '../../screens/profiles/sharing/InviteCaregiverScreen';
import { JoinProfileScreen } from '../../screens/profiles/sharing/JoinProfileScreen';

export const PROFILE_ROUTES = [
  { name: 'Profiles', component: ProfileListScreen },
  { name: 'AddProfile', component: ProfileSetupScreen },
  { name: 'JoinProfile', component: JoinProfileScreen },
  { name: 'DisplayName', component: DisplayNameScreen },
  // { profileId }
  { name: 'ProfileDetail', component: ProfileDetailScreen },
  // { profileId }
  { name: 'EditProfile', component: EditProfileScreen },
  // { profileId }
  { name: 'InviteCaregiver', component: InviteCaregiverScreen },
];
