import { useController } from 'react-hook-form';

import { useSubmit } from '../../../components/form/useSubmit';
import { useToast } from '../../../components/toast';
import { MAX_POST_IMAGE_COUNT } from '../../../domain/community';
import { AppError } from '../../../domain/errors';
import { useServices } from '../../../store/dependencies';

const IMAGE_MAX_SIDE = 1600;

function validateImageCount(imageCount) {
  if (imageCount > MAX_POST_IMAGE_COUNT) {
    throw new AppError(
      'too_many_post_images',
      `imageCount must be at most ${MAX_POST_IMAGE_COUNT}, got ${imageCount}`,
    );
  }
}

/** Picks, resizes and removes the photos in the form's `imageUris`. */
export function useDraftPhotos(control) {
  const { images } = useServices();
  const { showError } = useToast();
  const {
    field: { value: imageUris, onChange },
  } = useController({ control, name: 'imageUris', rules: { deps: ['text'] } });

  async function pickPhotos() {
    validateImageCount(imageUris.length + 1);
    let newUris = imageUris;
    // One at a time, because a decoded photo is large. Some Android pickers ignore the limit.
    for (const image of await images.pickImages(MAX_POST_IMAGE_COUNT - imageUris.length)) {
      validateImageCount(newUris.length + 1);
      try {
        const { uri } = await images.resizeToJpeg(image, IMAGE_MAX_SIDE);
        newUris = [...newUris, uri];
        onChange(newUris);
      } catch (error) {
        showError(error);
      }
    }
  }

  const [addPhotos, { isSubmitting: isAdding }] = useSubmit(() => pickPhotos().catch(showError));

  function removePhoto(removedUri) {
    onChange(imageUris.filter((uri) => uri !== removedUri));
  }

  return { imageUris, isAdding, addPhotos, removePhoto };
}
