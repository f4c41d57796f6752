import { toIso } from '@roundbrush/core/time/calendar';
import { photoPath } from '@roundbrush/core/visits/photo';
import { useState } from 'react';
import { openCameraSettings, takePhoto } from '@/services/camera';
import { keepPhoto, releaseShot, removePhoto } from '@/services/photos';
import { confirm, showSaved } from '../feedback';
import { create, newId, useSave } from '../use-save';
import { useOpenDiary } from '../use-store';

async function offerSettings() {
  const wanted = await confirm({
    title: 'Camera permission needed',
    text: 'To photograph your work, allow Roundbrush to use the camera in your phone’s settings.',
    confirmLabel: 'Open settings',
    cancelLabel: 'Not now',
  });
  if (wanted) await openCameraSettings();
}

async function shoot() {
  const shot = await takePhoto().catch((cause) => {
    throw new Error('No picture came from the camera. Try again.', { cause });
  });
  if (shot.outcome === 'denied') await offerSettings();
  return shot.outcome === 'taken'
    ? { uri: shot.uri, takenAt: toIso(Date.now()) }
    : null;
}

export type Camera = ReturnType<typeof useCamera>;

/** Takes photos for a client's gallery. `shot` is one that awaits its caption. */
export function useCamera(owner: { clientId: string; appointmentId?: string }) {
  const save = useSave();
  const { userId } = useOpenDiary();
  const [shot, setShot] = useState<Awaited<ReturnType<typeof shoot>>>(null);

  function replaceShot(next: typeof shot) {
    // The system clears the cache in time, should this fail.
    if (shot) releaseShot(shot.uri).catch(() => {});
    setShot(next);
  }

  async function take() {
    let next = null;
    try {
      next = await shoot();
    } finally {
      replaceShot(next);
    }
  }

  async function keep(caption: string | null) {
    if (!shot) return;
    const id = newId();
    const localPath = photoPath(userId, id);
    await keepPhoto(shot.uri, localPath).catch((cause) => {
      throw new Error(
        'The photo was not saved: it cannot be read, or this device is full.',
        { cause },
      );
    });
    const fields = { ...owner, localPath, caption, takenAt: shot.takenAt };
    await save([create('gallery-photos', fields, id)]).catch(async (error) => {
      await removePhoto(localPath);
      throw error;
    });
    showSaved({ text: 'Photo saved' });
  }

  return { shot, take, keep, close: () => replaceShot(null) };
}
