/** A JPEG file on the phone, small enough to upload. */
export interface LocalImage {
  uri: string;
  width: number;
  height: number;
}

export type ImageSource = 'library' | 'camera';

export class CameraPermissionError extends Error {}

export interface ImageService {
  /** Resolves to [] when the user cancels. Rejects with CameraPermissionError without access. */
  pickImages(source: ImageSource, maxCount: number): Promise<LocalImage[]>;
  /** Returns the value to append to a FormData, or null if the file no longer exists. */
  createFormPart(image: LocalImage): Promise<Blob | null>;
}
