import { useEffect } from 'react';
import { listPhotos, removePhoto } from '@/services/photos';
import { keepPhotoFiles } from '@/store/photos/photo-keeper';
import { useOpenDiary, useStore } from '../use-store';

export function usePhotoKeeper() {
  const { state } = useStore();
  const { diary, userId } = useOpenDiary();
  useEffect(
    () =>
      keepPhotoFiles({
        diary,
        state,
        listFiles: () => listPhotos(userId),
        removeFile: removePhoto,
      }),
    [diary, state, userId],
  );
}
