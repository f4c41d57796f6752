import { photoPath } from '@roundbrush/core/visits/photo';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { shareAsync } from 'expo-sharing';
import Share from 'react-native-share';
import * as photos from './photos';

// jest-expo backs expo-file-system with an in-memory disk.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

function cached(name, text) {
  const file = new File(Paths.cache, name);
  file.write(text);
  return file;
}

ImageManipulator.manipulate.mockImplementation(() => {
  const context = (size) => ({
    resize: context,
    release() {},
    renderAsync: async () => ({
      ...size,
      release() {},
      saveAsync: async ({ format }) =>
        cached('rendered.jpg', `${format} ${size.width}x${size.height}`),
    }),
  });
  return context({ width: 3024, height: 4032 });
});

async function keep(userId, id) {
  const shot = cached('shot.jpg', 'pixels and GPS');
  await photos.keepPhoto(shot.uri, photoPath(userId, id));
  await photos.releaseShot(shot.uri);
  return photoPath(userId, id);
}

afterEach(async () => {
  await photos.removeAllPhotos('ada');
  await photos.removeAllPhotos('eve');
});

test('only the re-encoded picture is kept, and nothing stays in the cache', async () => {
  const uri = await photos.photoUri(await keep('ada', 'one'));
  expect(uri).toBe(`${Paths.document.uri}photos/ada/one.jpg`);
  expect(await new File(uri).text()).toBe('jpeg 1920x2560');
  expect(Paths.cache.list()).toEqual([]);
});

test('a removed photo is not found, and can be removed again', async () => {
  const path = await keep('ada', 'one');
  await photos.removePhoto(path);
  await photos.removePhoto(path);
  expect(await photos.photoUri(path)).toBeNull();
});

test('removing a user’s photos takes their shared copies, and spares others', async () => {
  await photos.sharePhotos([await keep('ada', 'one')]);
  const others = await keep('eve', 'two');
  await photos.removeAllPhotos('ada');
  expect(await photos.listPhotos('ada')).toEqual([]);
  expect(await photos.listPhotos('eve')).toEqual([others]);
  expect(Paths.cache.list()).toEqual([]);
});

test('one photo or several are shared in one sheet, from the cache', async () => {
  const paths = [await keep('ada', 'one'), await keep('ada', 'two')];
  const urls = [1, 2].map(
    (n) => `${Paths.cache.uri}shared-photos/photo-${n}.jpg`,
  );

  await photos.sharePhotos(paths.slice(0, 1));
  await photos.sharePhotos(paths);

  expect(shareAsync.mock.calls).toEqual([
    [urls[0], { mimeType: 'image/jpeg' }],
  ]);
  expect(Share.open.mock.calls).toEqual([
    [{ urls, type: 'image/jpeg', failOnCancel: false }],
  ]);
  expect(urls.map((url) => new File(url).exists)).toEqual([true, true]);
  expect(await photos.listPhotos('ada')).toEqual(paths);
});
