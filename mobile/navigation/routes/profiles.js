import { ProfileSetupScreen } from '../../screens/profiles/ProfileSetupScreen';

export const PROFILE_ROUTES = [{ name: 'AddProfile', component: ProfileSetupScreen }];
