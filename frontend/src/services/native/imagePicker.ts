import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { MODAL_DISMISSAL_MS } from '../../constants/modals';
import { CameraPermissionError, type ImageSource, type LocalImage } from '../images';

const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.85;

export async function pickImages(source: ImageSource, maxCount: number): Promise<LocalImage[]> {
  const { assets } = await (source === 'camera' ? openCamera() : openLibrary(maxCount));
  // The picker is still closing, and the caller closes its own sheet as soon as this resolves.
  const dismissal = new Promise((resolve) => setTimeout(resolve, MODAL_DISMISSAL_MS));
  const images: LocalImage[] = [];
  // One at a time, because a decoded 48-megapixel photo takes about 200 MB.
  for (const asset of assets?.slice(0, maxCount) ?? []) {
    images.push(await shrinkImage(asset));
  }
  await dismissal;
  return images;
}

async function openCamera() {
  const permission = await requestCameraPermissionsAsync();
  if (!permission.granted) {
    throw new CameraPermissionError(`The camera permission has status=${permission.status}.`);
  }
  return launchCameraAsync({ mediaTypes: 'images' });
}

/** The system picker needs no permission: it gives the app only the chosen photos. */
function openLibrary(maxCount: number) {
  return launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
}

async function shrinkImage({ uri, width, height }: ImagePickerAsset): Promise<LocalImage> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    context.resize(width > height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }
  const bitmap = await context.renderAsync();
  const file = await bitmap.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  bitmap.release();
  return { uri: file.uri, width: file.width, height: file.height };
}
