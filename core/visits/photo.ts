import type { GalleryPhoto } from '../records/types';

/** Sharp on any phone screen, and far smaller than the camera’s file. */
const PHOTO_EDGE_PX = 2560;
export const PHOTO_QUALITY = 0.85;

/** The size at which a picture is kept: never enlarged, never distorted. */
export function keptSize({ width, height }: { width: number; height: number }) {
  const scale = Math.min(1, PHOTO_EDGE_PX / Math.max(width, height));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** Relative to the app's folder, which iOS moves on every update. */
export const photoFolder = (userId: string) => `photos/${userId}/`;

export const photoPath = (userId: string, photoId: string) =>
  `${photoFolder(userId)}${photoId}.jpg`;

export const photoIdOf = (path: string) => /([^/]+)\.jpg$/.exec(path)?.[1];

/** A synced row may name any path, so only the one made for it is followed. */
export const hasOwnPath = (
  photo: Pick<GalleryPhoto, 'id' | 'userId' | 'localPath'>,
) => photo.localPath === photoPath(photo.userId, photo.id);

/** What the receiver of a shared photo sees as its name. */
export const sharedName = (index: number) => `photo-${index + 1}.jpg`;
