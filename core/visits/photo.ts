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

/** A row may name any path, so only one in the user's own folder is followed. */
export const isOwnPhoto = (photo: { userId: string; localPath: string }) =>
  photo.localPath.startsWith(photoFolder(photo.userId)) &&
  /^[\w-]+\.jpg$/.test(photo.localPath.slice(photoFolder(photo.userId).length));

/** What the receiver of a shared photo sees as its name. */
export const sharedName = (index: number) => `photo-${index + 1}.jpg`;
