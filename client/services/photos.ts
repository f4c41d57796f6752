import {
  keptSize,
  PHOTO_QUALITY,
  photoFolder,
  sharedName,
} from '@roundbrush/core/visits/photo';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { shareAsync } from 'expo-sharing';
import { shareSeveral } from './share-several';

const fileAt = (path: string) => new File(Paths.document, path);
const folderOf = (userId: string) =>
  new Directory(Paths.document, photoFolder(userId));
const outbox = () => new Directory(Paths.cache, 'shared-photos');

function discard(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

/** Writes the pixels alone to a new file, which leaves the GPS tags behind. */
async function reencode(uri: string) {
  const context = ImageManipulator.manipulate(uri);
  const upright = await context.renderAsync();
  const image = await context.resize(keptSize(upright)).renderAsync();
  const saved = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: PHOTO_QUALITY,
  });
  for (const held of [context, upright, image]) held.release();
  return new File(saved.uri);
}

/** Copies the camera's picture, without its metadata, to a relative path. */
export async function keepPhoto(shotUri: string, path: string) {
  const clean = await reencode(shotUri);
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  await clean.move(file);
}

/** Drops the camera's own file, which may say where it was taken. */
export const releaseShot = async (shotUri: string) =>
  discard(new File(shotUri));

/** Null when the file is not on this device. */
export async function photoUri(path: string) {
  const file = fileAt(path);
  return file.exists ? file.uri : null;
}

export async function listPhotos(userId: string) {
  const folder = folderOf(userId);
  const files = folder.exists ? folder.list() : [];
  return files.map(({ name }) => photoFolder(userId) + name);
}

export const removePhoto = async (path: string) => discard(fileAt(path));

export async function removeAllPhotos(userId: string) {
  discard(folderOf(userId));
  discard(outbox());
}

export async function sharePhotos(paths: string[]) {
  // On Android, react-native-share can hand over only files in the cache.
  const folder = outbox();
  discard(folder);
  folder.create();
  const urls = await Promise.all(
    paths.map(async (path, index) => {
      const copy = new File(folder, sharedName(index));
      await fileAt(path).copy(copy);
      return copy.uri;
    }),
  );

  const mimeType = 'image/jpeg';
  const [first, second] = urls;
  if (first && !second) await shareAsync(first, { mimeType });
  else await shareSeveral(urls, mimeType);
}
