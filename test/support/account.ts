import { randomUUID } from 'node:crypto';
import { apiCaller } from '../../dev/demo/upload';

/** Signs up a random account on the server at `url`, to fill and to read. */
export async function newAccount(url: string) {
  const email = `${randomUUID()}@example.com`;
  const password = randomUUID();
  const signedIn = await apiCaller(url)('POST', '/auth/sign-up', {
    email,
    password,
  });
  const call = apiCaller(url, signedIn.token);
  const stamp = () => ({
    writeId: randomUUID(),
    updatedAt: new Date().toISOString(),
  });

  return {
    url,
    email,
    password,
    user: signedIn.user,
    call,
    /** A further sign-in, as another phone would make. */
    signIn: () => call('POST', '/auth/sign-in', { email, password }),
    /** Adds a row, or changes the one with this id. Resolves to the row. */
    put: async (table: string, fields: object, id: string = randomUUID()) =>
      (await call('PUT', `/tables/${table}/${id}`, { ...stamp(), fields })).row,
    remove: (table: string, id: string) =>
      call('DELETE', `/tables/${table}/${id}`, stamp()),
    /** What the server holds of a table, without tombstones. */
    async rows(table: string) {
      const rows = [];
      for (let page = { cursor: '', more: true }; page.more;) {
        const query =
          page.cursor && `?cursor=${encodeURIComponent(page.cursor)}`;
        page = await call('GET', `/tables/${table}${query}`);
        rows.push(...page.rows.filter((row) => !row.deleted));
      }
      return rows;
    },
  };
}
