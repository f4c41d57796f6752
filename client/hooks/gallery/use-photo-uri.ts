import type { GalleryPhoto } from '@roundbrush/core/records/types';
import { hasOwnPath } from '@roundbrush/core/visits/photo';
import { useEffect, useState } from 'react';
import { photoUri } from '@/services/photos';

export const findPhoto = async (photo: GalleryPhoto) =>
  hasOwnPath(photo) ? photoUri(photo.localPath).catch(() => null) : null;

/** Null if the photo is on another device; undefined until that is known. */
export function usePhotoUri(photo: GalleryPhoto) {
  const [found, setFound] = useState<{ id: string; uri: string | null }>();
  useEffect(() => {
    let wanted = true;
    void findPhoto(photo).then(
      (uri) => wanted && setFound({ id: photo.id, uri }),
    );
    return () => {
      wanted = false;
    };
  }, [photo]);
  // A list reuses its tiles, so the state may still be another photo's.
  return found?.id === photo.id ? found.uri : undefined;
}
