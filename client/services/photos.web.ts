import {
  keptSize,
  PHOTO_QUALITY,
  photoFolder,
  sharedName,
} from '@roundbrush/core/visits/photo';
import { createStore, del, get, keys, set } from 'idb-keyval';
import { download } from './download';

const type = 'image/jpeg';
const store = createStore('roundbrush-photos', 'files');
const objectUrls = new Map<string, string>();

/** Draws the pixels alone into a new file, which leaves the GPS tags behind. */
async function reencode(uri: string) {
  const image = new Image();
  image.src = uri;
  await image.decode();
  const { width, height } = keptSize(image);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  return canvas.convertToBlob({ type, quality: PHOTO_QUALITY });
}

export const keepPhoto = async (shotUri: string, path: string) =>
  set(path, await reencode(shotUri), store);

export const releaseShot = async (shotUri: string) =>
  URL.revokeObjectURL(shotUri);

export async function photoUri(path: string) {
  const blob = await get<Blob>(path, store);
  if (!blob) return null;
  const url = objectUrls.get(path) ?? URL.createObjectURL(blob);
  objectUrls.set(path, url);
  return url;
}

export async function listPhotos(userId: string) {
  const paths = await keys<string>(store);
  return paths.filter((path) => path.startsWith(photoFolder(userId)));
}

export async function removePhoto(path: string) {
  await del(path, store);
  const url = objectUrls.get(path);
  if (url) URL.revokeObjectURL(url);
  objectUrls.delete(path);
}

export async function removeAllPhotos(userId: string) {
  await Promise.all((await listPhotos(userId)).map(removePhoto));
}

export async function sharePhotos(paths: string[]) {
  const files = await Promise.all(
    paths.map(async (path, index) => {
      const blob = await get<Blob>(path, store);
      if (!blob) throw new Error(`No photo at ${path}`);
      return new File([blob], sharedName(index), { type });
    }),
  );
  if (!navigator.canShare?.({ files })) return files.forEach(download);
  await navigator.share({ files }).catch((error: Error) => {
    // Closing the share sheet is no failure.
    if (error.name !== 'AbortError') throw error;
  });
}
