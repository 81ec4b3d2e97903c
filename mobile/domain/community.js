import { v5 as createUuidV5 } from 'uuid';

import { isOwnProfile } from './profiles';

// The server owns these limits and choices; community.test.js checks them against openapi.yaml.
export const MAX_POST_LENGTH = 2000;
export const MAX_COMMENT_LENGTH = 500;
export const MAX_POST_IMAGE_COUNT = 9;
export const TOPICS = [
  'justDiagnosed',
  'food',
  'school',
  'exercise',
  'devices',
  'feelings',
  'everyday',
];
export const REPORT_REASONS = ['harmfulAdvice', 'spam', 'harassment', 'privacy', 'other'];
export const AUTHOR_ROLES = [
  'staff',
  'doctor',
  'nurse',
  'educator',
  'dietitian',
  'counsellor',
  'newlyDiagnosed',
  'experienced',
];

/** In order of precedence, for a member whose profiles differ. */
export const MEMBER_TAGS = ['newlyDiagnosed', 'experienced', 'none'];

/** Counts code points, as the server does: `length` counts an emoji twice. */
export function countCharacters(text) {
  return Array.from(text.trim()).length;
}

/** Returns the member's tag, or undefined if they own no profile to store one on. */
export function findMemberTag(profiles) {
  const ownTags = profiles.filter(isOwnProfile).map((profile) => profile.communityTag);
  return MEMBER_TAGS.find((tag) => ownTags.includes(tag));
}

export function isInReview(post) {
  return post.status !== 'visible';
}

export function applyLike(post, isLiked) {
  return { ...post, isLiked, likeCount: post.likeCount - Number(post.isLiked) + Number(isLiked) };
}

/**
 * Returns the id under which draft `draftId` is sent. A retry has the same id, so it cannot create
 * a duplicate. Edited `content` has another, so the server cannot mistake it for a retry.
 */
export function computeSubmissionId(draftId, content) {
  return createUuidV5(JSON.stringify(content), draftId);
}

/** Splits `images` into full rows of at most three, the shorter rows first. */
export function splitIntoGridRows(images) {
  const rowCount = Math.ceil(images.length / 3);
  const computeStartIndex = (rowIndex) => Math.floor((rowIndex * images.length) / rowCount);
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    images.slice(computeStartIndex(rowIndex), computeStartIndex(rowIndex + 1)),
  );
}
