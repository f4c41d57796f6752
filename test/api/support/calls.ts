// A plain HTTP client for the API, sharing no code with the app's own.
import { randomUUID } from 'node:crypto';

export function caller(url: string, headers: Record<string, string> = {}) {
  return async (method: string, path: string, body?: unknown) => {
    const response = await fetch(`${url}/api${path}`, {
      method,
      headers: { 'Content-Type': 'application/json', ...headers },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const { status } = response;
    return { status, headers: response.headers, body: await response.json() };
  };
}

export const bearer = (token: string) => ({ Authorization: `Bearer ${token}` });

export const newLogin = () => ({
  email: `${randomUUID()}@example.com`,
  password: randomUUID(),
});

export const minutesAgo = (minutes: number) =>
  new Date(Date.now() - minutes * 60_000).toISOString();

const stamped = () => ({ writeId: randomUUID(), updatedAt: minutesAgo(0) });

export const create = (table: string, fields: object, more = {}) => ({
  kind: 'put',
  table,
  id: randomUUID(),
  fields,
  ...stamped(),
  ...more,
});

export const edit = ({ table, id }, fields, previous, more = {}) =>
  create(table, fields, { id, previous, ...more });

export const remove = ({ table, id }, more = {}) => ({
  kind: 'delete',
  table,
  id,
  ...stamped(),
  ...more,
});

/** Keeps a cursor and the rows pulled so far, by table and id. */
export function phone(url: string, token: string) {
  const call = caller(url, bearer(token));
  const self = {
    call,
    cursor: null as string | null,
    rows: new Map<string, any>(),
    row: ({ table, id }) => self.rows.get(`${table}/${id}`),

    /** One exchange. */
    async sync(writes: object[] = [], sentAt = minutesAgo(0)) {
      const request = { cursor: self.cursor, sentAt, writes };
      const { status, body } = await call('POST', '/sync', request);
      if (status !== 200) throw new Error(`${status} ${body.error.message}`);
      if (body.restored) return body;
      self.cursor = body.cursor;
      for (const [table, rows] of Object.entries<any[]>(body.changes)) {
        for (const row of rows) self.rows.set(`${table}/${row.id}`, row);
      }
      return body;
    },

    async pull() {
      while ((await self.sync()).more);
      return self.rows;
    },

    /** Resolves to the outcome of each write. */
    push: async (...writes: object[]) =>
      (await self.sync(writes)).results.map((result) => result.outcome),

    /** Sends one write to its table's own route. */
    send: ({ kind, table, id, ...body }) =>
      call(kind.toUpperCase(), `/tables/${table}/${id}`, body),
  };
  return self;
}

/** A new account and its first phone. */
export async function signUp(url: string) {
  const login = newLogin();
  const { status, body } = await caller(url)('POST', '/auth/sign-up', login);
  if (status !== 200) throw new Error(`${status} ${body.error.message}`);
  return Object.assign(phone(url, body.token), {
    ...body,
    login,
    anotherPhone: (at = url) => phone(at, body.token),
  });
}
