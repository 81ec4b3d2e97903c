import { useRef, useState } from 'react';

import { useCreatePostMutation, useUploadPostImageMutation } from '../../../api/communityApi';
import { computeSubmissionId } from '../../../domain/community';
import { useServices } from '../../../store/dependencies';

/**
 * Returns `[uploadPost, progress]`. `uploadPost(draft)` resolves to the new post, and a retry skips
 * the images that were uploaded. `progress` is `{ uploadedCount, totalCount }`, or null when idle.
 */
export function usePostUpload() {
  const { images } = useServices();
  const [uploadPostImage] = useUploadPostImageMutation();
  const [createPost] = useCreatePostMutation();
  const imageIdsByUriRef = useRef(new Map());
  const [progress, setProgress] = useState(null);

  async function uploadImages(imageUris) {
    const imageIdsByUri = imageIdsByUriRef.current;
    for (const [index, uri] of imageUris.entries()) {
      if (!imageIdsByUri.has(uri)) {
        const { id } = await uploadPostImage({ image: images.createFormPart({ uri }) }).unwrap();
        imageIdsByUri.set(uri, id);
      }
      setProgress({ uploadedCount: index + 1, totalCount: imageUris.length });
    }
    return imageUris.map((uri) => imageIdsByUri.get(uri));
  }

  async function uploadPost({ id: draftId, text, topic, imageUris }) {
    setProgress({ uploadedCount: 0, totalCount: imageUris.length });
    try {
      const id = computeSubmissionId(draftId, { text, topic, imageUris });
      const imageIds = await uploadImages(imageUris);
      return await createPost({ id, text, topic, imageIds }).unwrap();
    } catch (error) {
      if (error.code === 'post_image_not_found') imageIdsByUriRef.current.clear();
      throw error;
    } finally {
      setProgress(null);
    }
  }

  return [uploadPost, progress];
}
