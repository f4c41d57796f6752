import type { GalleryPhoto } from '@roundbrush/core/records/types';
import { useState } from 'react';
import { showNotice } from '@/hooks/feedback';

type ViewerModule = typeof import('./photo-viewer');

/** The full-screen viewer. Its gesture libraries load at the first tap. */
export function useViewer(photos: GalleryPhoto[]) {
  const [loaded, setLoaded] = useState<ViewerModule>();
  const [shownId, setShownId] = useState<string>();
  const photo = photos.find(({ id }) => id === shownId);

  async function open({ id }: GalleryPhoto) {
    try {
      setLoaded(await import('./photo-viewer'));
      setShownId(id);
    } catch {
      showNotice({
        text: 'The viewer did not load. Try again with a connection.',
      });
    }
  }

  const viewer = loaded && photo && (
    <loaded.PhotoViewer
      photos={photos}
      photo={photo}
      onShow={(next) => setShownId(next?.id)}
    />
  );
  return { open, viewer };
}
