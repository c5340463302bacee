import type { ImageService, LocalImage } from '../services/images';
import { ApiError } from './errors';
import { uploadImage } from './generated';
import type { Client } from './generated/client';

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

/** Resolves to the image's id whatever its verdict, which the message that carries it reports. */
export async function uploadChatImage(
  client: Client,
  images: ImageService,
  image: LocalImage,
): Promise<string> {
  const body = await createImageBody(images, image);
  try {
    const response = await uploadImage({ client, query: { purpose: 'chat' }, ...body });
    return response.data.id;
  } catch (error) {
    if (error instanceof ApiError && error.code === 'content_blocked') {
      return String(error.context.imageId);
    }
    throw error;
  }
}
