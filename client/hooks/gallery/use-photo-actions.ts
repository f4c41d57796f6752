import type { GalleryPhoto } from '@roundbrush/core/records/types';
import { count } from '@roundbrush/core/text/format';
import { sharePhotos } from '@/services/photos';
import { confirm, showNotice, showSaved } from '../feedback';
import { remove, update, useSave } from '../use-save';
import { findPhoto } from './use-photo-uri';

async function share(photos: GalleryPhoto[]) {
  const uris = await Promise.all(photos.map(findPhoto));
  const here = photos.filter((_, index) => uris[index]);
  const elsewhere = photos.length - here.length;
  if (here.length > 0) {
    await sharePhotos(here.map((photo) => photo.localPath)).catch((cause) => {
      throw new Error('Sharing did not work. Try again.', { cause });
    });
  }
  if (elsewhere > 0) {
    showNotice({
      text: `${count(elsewhere, 'photo is', 'photos are')} on another device, and can be shared only from there`,
    });
  }
}

export function usePhotoActions() {
  const save = useSave();
  return {
    share,
    async saveCaption({ id }: GalleryPhoto, caption: string | null) {
      await save([update('gallery-photos', id, { caption })]);
      showSaved({ text: 'Caption saved' });
    },
    /** Asks first, and resolves to whether the photos were deleted. */
    async discard(photos: GalleryPhoto[]) {
      const amount = count(photos.length, 'photo');
      const sure = await confirm({
        title: `Delete ${amount}?`,
        text: 'This applies to all your devices and cannot be undone.',
        confirmLabel: 'Delete',
        danger: true,
      });
      if (!sure) return false;
      await save(photos.map(({ id }) => remove('gallery-photos', id)));
      showNotice({ text: `${amount} deleted` });
      return true;
    },
  };
}
