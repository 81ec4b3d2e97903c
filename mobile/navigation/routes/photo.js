import { SLIDE_UP_OPTIONS } from './options';
import { PhotoCarbsScreen } from '../../screens/photo/PhotoCarbsScreen';
import { PhotoReviewScreen } from '../../screens/photo/PhotoReviewScreen';

export const PHOTO_ROUTES = [
  // { profileId }
  { name: 'PhotoCarbs', component: PhotoCarbsScreen, options: SLIDE_UP_OPTIONS },
  // { profileId, photo }
  { name: 'PhotoReview', component: PhotoReviewScreen },
];
