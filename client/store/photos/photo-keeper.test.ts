import { photoPath } from '@roundbrush/core/visits/photo';
import { expect, test } from 'vitest';
import { createState } from '../state';
import { syncSlice } from '../sync/status';
import { keepPhotoFiles } from './photo-keeper';

const localPath = photoPath('user', 'photo');
const photo = { id: 'photo', userId: 'user', clientId: 'ada', localPath };

/** A phone that holds the photo's file, and starts with `row` in its diary. */
async function startPhone(row) {
  const files = new Set([localPath]);
  const state = createState();
  let listener;
  const stop = keepPhotoFiles({
    state,
    diary: {
      row: (_, id) => (row?.id === id ? row : undefined),
      subscribe(next) {
        listener = next;
        return () => (listener = undefined);
      },
    },
    listFiles: async () => [...files],
    removeFile: async (path) => void files.delete(path),
  });
  await Promise.resolve();
  const report = (sync) => state.dispatch(syncSlice.actions.changed(sync));
  return {
    stop,
    hasFile: () => files.has(localPath),
    change(before, after, { local }) {
      if (before.id === photo.id) row = after;
      listener([{ table: 'gallery-photos', before, after }], local);
    },
    sync(outcome = {}) {
      report({ syncing: true });
      report({
        syncing: false,
        complete: true,
        syncedAt: 1,
        waiting: 0,
        refused: 0,
        ...outcome,
      });
    },
  };
}

test('a deletion made here removes the file with no connection', async () => {
  const phone = await startPhone(photo);
  phone.change(photo, undefined, { local: true });
  expect(phone.hasFile()).toBe(false);
});

test('a deletion on another phone removes the file when the sync ends', async () => {
  const phone = await startPhone(photo);
  phone.sync();
  phone.change(photo, undefined, { local: false });
  expect(phone.hasFile()).toBe(true);
  phone.sync();
  expect(phone.hasFile()).toBe(false);
});

test.each([
  ['the diary is half loaded', { complete: false }],
  ['the server has not answered', { syncedAt: null }],
  ['writes are waiting', { waiting: 1 }],
  ['a write is set aside', { refused: 1 }],
])('a file with no row stays only while %s', async (_, outcome) => {
  const phone = await startPhone(undefined);
  phone.sync(outcome);
  expect(phone.hasFile()).toBe(true);
  phone.sync();
  expect(phone.hasFile()).toBe(false);
});

test('an unsent photo survives its client being merged on another phone', async () => {
  const phone = await startPhone(photo);
  phone.change(photo, undefined, { local: false });
  phone.sync({ waiting: 1 });
  phone.change(photo, { ...photo, clientId: 'kept' }, { local: false });
  phone.sync();
  expect(phone.hasFile()).toBe(true);
});

test('a row that names another photo’s file cannot remove it', async () => {
  const phone = await startPhone(photo);
  phone.change({ ...photo, id: 'other' }, undefined, { local: true });
  phone.sync();
  expect(phone.hasFile()).toBe(true);
});

test('after a sign-out, the next person’s sync removes nothing', async () => {
  const phone = await startPhone(undefined);
  phone.stop();
  phone.sync();
  expect(phone.hasFile()).toBe(true);
});
