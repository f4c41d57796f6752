import { DriveBook, type SavedDrives } from '@/store/travel/drive-book';
import { useApi } from '../use-api';
import { type Cache, useCache } from '../use-cache';

const KEY = 'drives';
const books = new WeakMap<Cache, DriveBook>();

/** The open diary's drive book, which every screen and keeper shares. */
export function useDriveBook() {
  const api = useApi();
  const cache = useCache();
  let book = books.get(cache);
  if (!book) {
    book = new DriveBook({
      saved: cache.get<SavedDrives>(KEY),
      persist: (drives) => cache.set(KEY, drives),
      request: api.drives,
    });
    books.set(cache, book);
  }
  return book;
}
