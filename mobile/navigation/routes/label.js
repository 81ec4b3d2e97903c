import { LabelReviewScreen } from '../../screens/label/LabelReviewScreen';

export const LABEL_ROUTES = [
  // { profileId, photo }
  { name: 'LabelReview', component: LabelReviewScreen },
];
