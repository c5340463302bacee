import { File } from 'expo-file-system';

import type { ImageService } from '../images';
import { pickImages } from './imagePicker';

export const images: ImageService = {
  pickImages,
  async createFormPart({ uri }) {
    // React Native's FormData streams a file from this descriptor, which the DOM types omit.
    const descriptor: unknown = { uri, name: 'image.jpg', type: 'image/jpeg' };
    return new File(uri).exists ? (descriptor as Blob) : null;
  },
};
