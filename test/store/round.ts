import { create, update } from '@/store/edits';
import { DriveBook } from '@/store/travel/drive-book';
import { randomUUID } from 'node:crypto';
import { drive, profile, visit } from '../support/sample-day';
import { newClient, signedIn } from './app';

/** A phone with a business and one client, and a drive book on `map`. */
export async function phoneOnRound(map = { id: 'first' }, login?) {
  const phone = await signedIn(login);
  const { userId } = phone.store.opened();
  if (!login) {
    const business = { ...profile, name: 'Shears', currency: 'CHF' };
    await phone.save(
      create('business-profiles', business, userId),
      newClient(),
    );
    await phone.sync();
  }
  const [client] = phone.diary().rows('clients');

  async function request({ pairs }) {
    if (!phone.network.online) throw new Error('No signal');
    const drives = pairs.map(({ from, to }) => drive(from, to));
    return { mapId: map.id, drives };
  }

  return {
    ...phone,
    client,
    book: new DriveBook({ saved: undefined, persist() {}, request }),
    setProfile: (fields) =>
      phone.save(update('business-profiles', userId, fields)),
    change: (id, fields) => phone.save(update('appointments', id, fields)),
    /** Books a visit, or rebooks the one with `more.id`. Resolves to its id. */
    async put(times, place, more = {}) {
      const { id, ...fields } = visit(randomUUID(), times, place, more);
      await phone.save(
        create('appointments', { ...fields, clientId: client.id }, id),
      );
      return id;
    },
  };
}
