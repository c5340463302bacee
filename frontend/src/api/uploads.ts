import type { ImageService, LocalImage } from '../services/images';
import { ApiError } from './errors';

/** Returns the options to spread into a call whose multipart body has image as its `file` field. */
export async function createImageBody(images: ImageService, image: LocalImage) {
  const file = await images.createFormPart(image);
  if (!file) {
    throw new ApiError('image_unreadable');
  }
  // The generated serializer would convert React Native's file descriptor to JSON text.
  const formData = new FormData();
  formData.append('file', file);
  return { body: { file }, bodySerializer: () => formData };
}
