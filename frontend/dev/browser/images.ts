import type { ImageService } from '../../src/services/images';
import { pickImages } from '../../src/services/native/imagePicker';

export const browserImages: ImageService = {
  pickImages,
  // A reload revokes the object URL.
  createFormPart: ({ uri }) =>
    fetch(uri).then(
      (response) => response.blob(),
      () => null,
    ),
};
