import { SLIDE_UP_OPTIONS } from './options';
import { AdminModerationScreen } from '../../screens/community/AdminModerationScreen';
import { PostScreen } from '../../screens/community/comments/PostScreen';
import { NewPostScreen } from '../../screens/community/composer/NewPostScreen';
import { PostImagesScreen } from '../../screens/community/images/PostImagesScreen';
import { BlockedMembersScreen } from '../../screens/community/members/BlockedMembersScreen';
import { CommunityProfileScreen } from '../../screens/community/members/CommunityProfileScreen';

export const COMMUNITY_ROUTES = [
  // { postId }
  { name: 'Post', component: PostScreen, getId: ({ params }) => params.postId },
  // { topic? }
  { name: 'NewPost', component: NewPostScreen, options: SLIDE_UP_OPTIONS },
  // { images, initialIndex }
  { name: 'PostImages', component: PostImagesScreen, options: { animation: 'fade' } },
  { name: 'CommunityProfile', component: CommunityProfileScreen },
  { name: 'BlockedMembers', component: BlockedMembersScreen },
  { name: 'AdminModeration', component: AdminModerationScreen },
];
