import { useState } from 'react';

import type { Photo } from '../../api/generated';
import { usePhotoUploads } from '../../queries/media';

export type PhotoField = ReturnType<typeof usePhotoField>;

/** The state of a PhotoGrid: the approved photos in order, and the uploads that are not approved. */
export function usePhotoField(savedPhotos: Photo[] = []) {
  const [photos, setPhotos] = useState(savedPhotos);
  const photoUploads = usePhotoUploads((photo) => setPhotos((current) => [...current, photo]));
  const photoIds = photos.map(({ id }) => id);
  const isUploading = photoUploads.uploads.some(
    ({ status }) => status === 'uploading' || status === 'pending',
  );
  const hasChanges = isUploading || photoIds.join() !== savedPhotos.map(({ id }) => id).join();

  return { ...photoUploads, photos, setPhotos, photoIds, isUploading, hasChanges };
}
